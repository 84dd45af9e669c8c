import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { ANDROID, filesUnder, found, lacking, MOBILE, read, readAll, WORK } from './sources';

const { codegenConfig, dependencies } = JSON.parse(read('package.json'));
const kotlin = readAll(ANDROID, /\.kt$/);
const swift = ['VacationCountdown', 'CountdownWidget', 'Shared']
  .map(name => readAll(`ios/${name}`, /\.swift$/))
  .join('\n');
const infoPlist = read('ios/VacationCountdown/Info.plist');

test('the code and both entitlements name one App Group', () => {
  const places = [
    swift,
    read('ios/VacationCountdown/VacationCountdown.entitlements'),
    read('ios/CountdownWidget/CountdownWidget.entitlements'),
  ];
  for (const text of places) {
    assert.deepEqual(found(text, /[">](group\.[\w.]+)/g), ['group.com.vacationcountdown.app']);
  }
});

test('the links, the navigation and both platforms use one URL scheme', () => {
  const linkers = [kotlin, swift, read('../core/src/widget/entries.ts')];
  for (const text of [...linkers, read('src/navigation/routes.ts')]) {
    assert.deepEqual(found(text, /['"](?!https)(\w+):\/\//g), ['vacationcountdown']);
  }
  assert.match(infoPlist, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>vacationcountdown</);
  assert.match(read(`${ANDROID}/AndroidManifest.xml`), /android:scheme="vacationcountdown"/);
});

test('both platforms start the component that index.js registers', () => {
  const { name } = JSON.parse(read('app.json'));
  assert.deepEqual(found(kotlin, /getMainComponentName\(\): String = "(\w+)"/g), [name]);
  assert.deepEqual(found(swift, /withModuleName: "(\w+)"/g), [name]);
});

test("the widgets' colours are the theme's", () => {
  const theme = read('src/lib/theme.ts');
  const colours = [
    ...read(`${ANDROID}/res/values/colors.xml`).matchAll(/name="(\w+)">#(\w+)/g),
    ...swift.matchAll(/let (\w+) = color\(0x(\w+)\)/g),
  ].map(([, name, hex]) => `${name}: '#${hex}'`);
  assert.ok(colours.length > 0);
  assert.deepEqual(lacking(colours, found(theme, /(\w+: '#\w+')/g)), []);
});

for (const [name, objcClass] of Object.entries(codegenConfig.ios.modulesProvider)) {
  const spec = `Native${name}Spec`;
  const selectors = (text: string): string[] =>
    found(text, /^- \(void\)(\w+:[^;{]+)/gm).map(method => method.replace(/\s+/g, ' ').trim());

  test(`${name} implements the interface that codegen wrote, on iOS`, () => {
    const header = readAll(`${WORK}/codegen`, new RegExp(`ios/.*/${codegenConfig.name}\\.h$`));
    const [protocol] = found(header, new RegExp(`@protocol ${spec}(.*?)@end`, 'gs'));
    const glue = readAll('ios/VacationCountdown', new RegExp(`/${objcClass}\\.mm$`));
    assert.deepEqual(selectors(glue), selectors(protocol));
    assert.match(glue, new RegExp(`@implementation ${objcClass}\\b.*@"${name}".*${spec}JSI`, 's'));
    const providers = readAll(`${WORK}/codegen`, /RCTModuleProviders\.mm$/);
    assert.match(providers, new RegExp(`@"${name}": @"${objcClass}"`));
  });

  test(`${name} implements the interface that codegen wrote, on Android`, () => {
    const java = readAll(`${WORK}/codegen`, new RegExp(`/${spec}\\.java$`));
    const wanted = found(java, /abstract void (\w+\(.*\))/g).map(method =>
      method.replace(/(\w+) (\w+)/g, '$2:$1').replaceAll(' ', ''),
    );
    const source = readAll(ANDROID, new RegExp(`/${name}Module\\.kt$`));
    const written = found(source, /override fun (\w+\([^)]+\))/g).map(method =>
      method.replace(/\s|,(?=\s*\))/g, ''),
    );
    assert.deepEqual(written, wanted);
    assert.ok(source.includes(`import ${codegenConfig.android.javaPackageName}.${spec}`));
    assert.ok(kotlin.includes(`${spec}.NAME to ::${name}Module`));
  });
}

test('every native dependency is autolinked, and its fonts are declared', () => {
  const linked = JSON.parse(read(`${WORK}/autolinking.json`)).dependencies;
  const native = Object.keys(dependencies).filter(
    name => name !== 'react-native' && existsSync(join(MOBILE, '../node_modules', name, 'android')),
  );
  assert.ok(native.includes('react-native-print'), 'android/build.gradle names it');
  assert.deepEqual(
    native.filter(name => !linked[name]?.platforms.ios || !linked[name]?.platforms.android),
    [],
  );
  const icons = '../node_modules/@react-native-vector-icons/material-design-icons/fonts';
  assert.deepEqual(
    found(infoPlist, /(\w+\.ttf)/g),
    found(filesUnder(icons, /\.ttf$/).join(), /(\w+\.ttf)/g),
  );
});

test("Crashlytics' iOS upload runs only with Firebase's config file", () => {
  const linked = JSON.parse(read(`${WORK}/autolinking.json`)).dependencies;
  const { podspecPath, scriptPhases } = linked['@react-native-firebase/crashlytics'].platforms.ios;
  assert.ok(existsSync(podspecPath));
  assert.equal(scriptPhases.length > 0, existsSync(join(MOBILE, 'ios/GoogleService-Info.plist')));
});
