#!/bin/sh
# Makes the release bundles and compiles them to Hermes bytecode, as the phone builds do. It needs
# no SDK, and catches imports that only the browser build accepts.
set -eu
cd "$(dirname "$0")/.."

compiler=$(dirname "$(node -p "require.resolve('hermes-compiler/package.json')")")/hermesc
case $(uname -sm) in
  Darwin*) hermesc=$compiler/osx-bin/hermesc ;;
  'Linux x86_64') hermesc=$compiler/linux64-bin/hermesc ;;
  *) hermesc= ;;
esac

for platform in ios android; do
  out=build/$platform
  rm -rf "$out"
  mkdir -p "$out"
  npx react-native bundle --platform "$platform" --dev false --minify false \
    --entry-file index.js --bundle-output "$out/index.jsbundle" --assets-dest "$out"
  if [ -n "$hermesc" ]; then
    "$hermesc" -w -O -emit-binary -out "$out/index.hbc" "$out/index.jsbundle"
    echo "$platform: $(wc -c <"$out/index.hbc") bytes of bytecode in mobile/$out"
  else
    echo "$platform: bundled but not compiled, since hermesc has no build for $(uname -sm)"
  fi
done
