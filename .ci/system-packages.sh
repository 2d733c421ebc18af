# Sourced by .ci/run. Each ensure_* function installs its program only when it is missing.

run_as_root() {
  if ((EUID == 0)); then "$@"; else sudo "$@"; fi
}

install_debian_package() {
  run_as_root apt-get update -qq
  run_as_root env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "$1"
}

add_conda_package_to_path() {
  local package_spec=$1 program=$2
  local install_directory="${XDG_CACHE_HOME:-$HOME/.cache}/berthbook/${package_spec/=/-}"
  if [[ ! -x $install_directory/bin/$program ]]; then
    micromamba create -y -q -p "$install_directory" -c conda-forge "$package_spec"
  fi
  export PATH="$install_directory/bin:$PATH"
}

ensure_node() {
  local required_major installed_major
  required_major=$(<.nvmrc)
  installed_major=$(node -p 'process.versions.node.split(".")[0]' 2>/dev/null || echo 0)
  if ((installed_major >= required_major)); then return; fi
  add_conda_package_to_path "nodejs=$required_major" node
}

# Debian installs the server programs outside PATH.
find_debian_initdb() {
  compgen -G '/usr/lib/postgresql/*/bin/initdb' | sort -V | tail -n 1
}

ensure_postgres() {
  if command -v initdb >/dev/null; then return; fi
  find_debian_initdb >/dev/null || install_debian_package postgresql
  PATH="$(dirname "$(find_debian_initdb)"):$PATH"
}

ensure_chromium() {
  command -v "${CHROMIUM_PATH:-chromium}" >/dev/null || install_debian_package chromium
}

ensure_seaweedfs() {
  command -v weed >/dev/null || add_conda_package_to_path seaweedfs weed
}
