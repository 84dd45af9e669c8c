name: CI

on:
  push:
    branches: [main]
  pull_request:

permissions:
  contents: read

jobs:
  check:
    runs-on: ubuntu-latest
    # Debian 13 as root, so that the script can install Chromium, Swift and PostgreSQL.
    container: node:20-trixie
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v4
      # A container may not mount, so Swift goes on the PATH instead of in a chroot.
      - run: apt-get update && apt-get install -y swiftlang swiftlang-dev
      - uses: mamba-org/setup-micromamba@v2
      - run: bash .ci/run
