#!/bin/sh
# The browser tests use Chromium from the PATH; without one they use Playwright's own.
# The print tests also need a font with Japanese letters.
set -eu

can_install() {
  [ "$(id -u)" = 0 ] && grep -qs '^ID=debian' /etc/os-release
}

install_package() {
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "$1"
}

if ! command -v chromium >/dev/null && ! command -v chromium-browser >/dev/null; then
  if can_install; then
    install_package chromium
  else
    npx playwright install chromium
  fi
fi

if [ "$(uname)" = Linux ] && [ -z "$(fc-list :lang=ja 2>/dev/null)" ]; then
  if can_install; then
    install_package fonts-noto-cjk
  else
    echo 'The print tests need a Japanese font: install fonts-noto-cjk.' >&2
  fi
fi
