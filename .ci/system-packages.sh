# Sourced by .ci/run. Each ensure_* function installs its program only when it is missing.

run_as_root() {
  if ((EUID == 0)); then "$@"; else sudo "$@"; fi
}

install_debian_package() {
  run_as_root apt-get update -qq
  run_as_root env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "$1"
}

ensure_node() {
  local required_major installed_major install_directory
  required_major=$(<.nvmrc)
  installed_major=$(node -p 'process.versions.node.split(".")[0]' 2>/dev/null || echo 0)
  if ((installed_major >= required_major)); then return; fi

  install_directory="${XDG_CACHE_HOME:-$HOME/.cache}/berthbook/node-$required_major"
  if [[ ! -x $install_directory/bin/node ]]; then
    micromamba create -y -q -p "$install_directory" -c conda-forge "nodejs=$required_major"
  fi
  export PATH="$install_directory/bin:$PATH"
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
