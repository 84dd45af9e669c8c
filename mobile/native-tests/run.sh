#!/usr/bin/env bash
# Checks the native code without a phone SDK. Files that import no platform API are compiled and run
# against vectors from core; every other file is parsed or linted, and its wiring is checked.
set -euo pipefail
cd "$(dirname "$0")/.."
. native-tests/toolchains.sh

WORK=build/native-tests
KOTLIN=android/app/src/main/java/com/vacationcountdown/app

files() { find android ios native-tests \( -name Pods -o -name build \) -prune -o -type f \( "$@" \) -print; }

test_kotlin() {
  # The compiler ships the coroutines library, and its launchers say where.
  local lib
  lib=$(with_jvm kotlin -e 'print(java.io.File(System.getProperty("kotlin.home"), "lib"))')
  local classpath=$GSON_JAR:$lib/kotlinx-coroutines-core-jvm.jar
  # 2.1 is the version that the Android build uses.
  with_jvm kotlinc -Werror -language-version 2.1 -cp "$classpath" -d $WORK/kotlin \
    $KOTLIN/widget/{Timeline,TimelineFile,WidgetSize}.kt $KOTLIN/billing/{Checkout,StoreFailure}.kt \
    native-tests/kotlin
  with_jvm kotlin -cp "$WORK/kotlin:$classpath" MainKt $WORK/vectors
}

test_swift() {
  with_swift swiftc -warnings-as-errors -swift-version 5 -parse-as-library -o $WORK/swift \
    ios/Shared/TimelineFile.swift ios/CountdownWidget/{Face,Schedule}.swift \
    ios/VacationCountdown/Billing/Checkout.swift native-tests/swift/*.swift
  with_swift $WORK/swift $WORK/vectors
}

parse_the_rest() {
  with_jvm ktlint --relative $(files -name '*.kt')
  with_jvm groovy -e 'args.each { new GroovyShell().parse(new File(it)) }' $(files -name '*.gradle')
  with_swift swiftc -parse -parse-as-library $(find ios -name Pods -prune -o -name '*.swift' -print)
  clang-format --dry-run -Werror $(files -name '*.mm')
  xmllint --noout --nonet $(files -name '*.xml' -o -name '*.plist' -o -name '*.entitlements' \
    -o -name '*.xcprivacy' -o -name '*.xcscheme')
  for file in ios/Podfile Gemfile; do ruby -c $file >/dev/null; done
  echo 'Every other native file parses.'
}

test_wiring() {
  npx react-native codegen --platform ios --outputPath $WORK/codegen --source app >$WORK/codegen.log
  # For Android that command writes into node_modules, so run the two steps that Gradle runs.
  node ../node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js \
    --platform android $WORK/schema.json src/specs
  node ../node_modules/react-native/scripts/generate-specs-cli.js --platform android \
    --schemaPath $WORK/schema.json --outputDir $WORK/codegen/android
  npx react-native config >$WORK/autolinking.json
  npx tsx --test --test-reporter spec native-tests/wiring/*.spec.ts
}

ensure_toolchains
rm -rf $WORK
mkdir -p $WORK
npx tsx native-tests/write-vectors.ts $WORK/vectors
test_kotlin
test_swift
parse_the_rest
test_wiring
