# Sourced by .ci/run. Manages a temporary PostgreSQL cluster on a free loopback port.

cluster_directory=

# PostgreSQL refuses to run as root.
run_as_cluster_owner() (
  cd "$cluster_directory"
  if ((EUID == 0)); then setpriv --reuid postgres --regid postgres --init-groups "$@"; else "$@"; fi
)

# Exports DATABASE_URL.
start_cluster() {
  local port
  port=$(find_free_ports 1)
  # Not TMPDIR, which the postgres user may be unable to enter.
  cluster_directory=$(mktemp -d /tmp/berthbook-postgres.XXXXXX)
  if ((EUID == 0)); then chown postgres "$cluster_directory"; fi

  run_as_cluster_owner initdb --pgdata data --username postgres --auth trust \
    --encoding UTF8 --locale C.UTF-8 --no-sync >/dev/null
  cat >>"$cluster_directory/data/postgresql.conf" <<EOF
listen_addresses = '127.0.0.1'
port = $port
unix_socket_directories = ''
max_connections = 400
fsync = off
EOF
  if ! run_as_cluster_owner pg_ctl start --pgdata data --log server.log --wait --silent; then
    cat "$cluster_directory/server.log" >&2
    return 1
  fi
  export DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres"
}

remove_cluster() {
  if [[ -z $cluster_directory ]]; then return 0; fi
  if [[ -f $cluster_directory/data/postmaster.pid ]]; then
    run_as_cluster_owner pg_ctl stop --pgdata data --mode immediate --silent
  fi
  rm -rf "$cluster_directory"
}
