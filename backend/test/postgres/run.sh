#!/usr/bin/env bash
# Starts a throwaway PostgreSQL and runs the API tests on it, then those that need two replicas.
# With arguments, runs that command instead, with DATABASE_URL set.
set -euo pipefail

find_binaries() {
  local folder
  for folder in "$(dirname "$(command -v initdb || echo /none/initdb)")" /usr/lib/postgresql/*/bin; do
    if [ -x "$folder/initdb" ] && [ -x "$folder/pg_ctl" ]; then
      echo "$folder"
      return
    fi
  done
  return 1
}

if ! find_binaries >/dev/null && [ "$(id -u)" = 0 ] && command -v apt-get >/dev/null; then
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends postgresql >/dev/null
fi
if ! binaries=$(find_binaries); then
  echo 'Install PostgreSQL 15 or later, and put its initdb on the PATH.' >&2
  exit 1
fi

# Not under TMPDIR, which another user may be unable to enter.
work=$(mktemp -d /tmp/countdown-postgres.XXXXXX)
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")
password=$(node -p "require('crypto').randomUUID()")
echo "$password" >"$work/password"

# PostgreSQL refuses to run as root.
as_owner=env
if [ "$(id -u)" = 0 ]; then
  chown -R nobody "$work"
  as_owner="setpriv --reuid=nobody --regid=$(id -g nobody) --clear-groups"
fi

# The restart test stops and starts the database through this.
export POSTGRES_CONTROL="$work/control"
cat >"$POSTGRES_CONTROL" <<CONTROL
cd "$work" && exec $as_owner "$binaries/pg_ctl" --silent --wait -D data -l log "\$@"
CONTROL
trap 'sh "$POSTGRES_CONTROL" stop -m immediate 2>/dev/null || true; rm -rf "$work"' EXIT

(cd "$work" && $as_owner "$binaries/initdb" -D data -U countdown --pwfile=password \
  --auth=scram-sha-256 --encoding=UTF8 --no-locale --no-sync >/dev/null)
# A zone far from UTC shows up any instant that depends on the database's own.
cat >>"$work/data/postgresql.conf" <<SETTINGS
port = $port
listen_addresses = '127.0.0.1'
unix_socket_directories = ''
timezone = 'Pacific/Kiritimati'
max_connections = 200
SETTINGS
sh "$POSTGRES_CONTROL" start

export DATABASE_URL="postgresql://countdown:$password@127.0.0.1:$port/postgres"
if [ $# -gt 0 ]; then
  "$@"
else
  cd "$(dirname "$0")/../.."
  npm test -- --testMatch '<rootDir>/test/*.e2e-spec.ts'
  # One at a time, because one of them restarts the database.
  npm run test:replicas
fi
