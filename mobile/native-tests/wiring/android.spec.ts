import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { ANDROID, filesUnder, found, lacking, MOBILE, read, readAll } from './sources';

const PACKAGE = 'com.vacationcountdown.app';
const manifest = read(`${ANDROID}/AndroidManifest.xml`);
const kotlin = readAll(ANDROID, /\.kt$/);
const xml = readAll(ANDROID, /\.xml$/);
const layouts = filesUnder(`${ANDROID}/res/layout`, /\.xml$/);

const classes = filesUnder(ANDROID, /\.kt$/).flatMap(path => {
  const [inPackage] = found(read(path), /^package (\S+)/gm);
  return [...read(path).matchAll(/^class (\w+)/gm)].map(([, name]) => `${inPackage}.${name}`);
});

test('every resource that is named exists, and every one is used', () => {
  const defined = [
    ...filesUnder(`${ANDROID}/res`, /res\/(?!values)[^/]+\/./).map(path =>
      path.replace(/.*\/([a-z]+)[^/]*\/(\w+)\.\w+$/, '$1/$2'),
    ),
    ...found(xml, /<((?:color|dimen|string|style) name="\w+)/g).map(name =>
      name.replace(' name="', '/'),
    ),
    ...found(xml, /@\+(id\/\w+)/g),
  ];
  const named = [
    // AppCompat supplies the abc_ resources.
    ...found(xml, /@([a-z]+\/(?!abc_)\w+)/g),
    ...found(kotlin, /(?<!android\.)\bR\.(\w+\.\w+)/g).map(name => name.replace('.', '/')),
    ...found(xml, /parent="(\w+)"/g).map(name => `style/${name}`),
  ];
  assert.deepEqual(lacking(named, defined), []);
  assert.deepEqual(lacking(defined, named), []);
});

test('each layout has the views that the code sets on it', () => {
  const painters = read(`${ANDROID}/java/com/vacationcountdown/app/widget/WidgetViews.kt`)
    .split(/\bfun /)
    .filter(body => body.includes('R.layout.'));
  assert.equal(painters.length, layouts.length);
  for (const body of painters) {
    const layout = read(`${ANDROID}/res/layout/${found(body, /R\.layout\.(\w+)/g)[0]}.xml`);
    const set = found(body, /(?<!android\.)R\.id\.(\w+)/g);
    assert.deepEqual(lacking(set, found(layout, /@\+id\/(\w+)/g)), []);
    assert.match(layout, /android:id="@android:id\/background"/);
  }
});

test('layouts use only views that RemoteViews allows on every version', () => {
  const allowed = `FrameLayout LinearLayout RelativeLayout GridLayout AnalogClock Button Chronometer
    ImageButton ImageView ProgressBar TextView ViewFlipper ListView GridView StackView
    AdapterViewFlipper ViewStub`.split(/\s+/);
  assert.deepEqual(lacking(found(layouts.map(read).join(), /<([\w.]+)/g), allowed), []);
});

test('every class that the manifest or an import names exists', () => {
  assert.match(read('android/app/build.gradle'), new RegExp(`namespace "${PACKAGE}"`));
  const named = [
    ...found(manifest, /android:name="(\.[\w.]+)"/g).map(name => PACKAGE + name),
    ...found(kotlin, /^import (com\.vacationcountdown\.app\.(?!R$|specs\.)\S+)/gm),
  ];
  assert.deepEqual(lacking(named, classes), []);

  const reactNative = filesUnder('../node_modules/react-native/ReactAndroid/src/main/java', /\./)
    .map(path => path.replace(/.*main\/java\/(.*)\.\w+$/, '$1').replaceAll('/', '.'))
    // The Gradle plugin writes these two.
    .concat(
      'com.facebook.react.PackageList',
      'com.facebook.react.ReactNativeApplicationEntryPoint',
    );
  const imported = found(kotlin, /^import (com\.facebook(?:\.[a-z]\w*)+\.[A-Z]\w+)/gm);
  assert.deepEqual(lacking(imported, reactNative), []);
});

test('the widget hears of restarts, clock and zone changes, and app updates', () => {
  const [receiver] = found(manifest, /(<receiver.*<\/receiver>)/gs);
  const actions = ['BOOT_COMPLETED', 'TIME_SET', 'TIMEZONE_CHANGED', 'MY_PACKAGE_REPLACED'];
  assert.deepEqual(
    lacking([...actions, 'APPWIDGET_UPDATE'], found(receiver, /action\.(\w+)/g)),
    [],
  );
  assert.match(manifest, /permission\.RECEIVE_BOOT_COMPLETED/);
});

test("Gradle's paths lead to the workspace's packages", () => {
  for (const folder of ['android', 'android/app']) {
    const script = read(`${folder}/${folder === 'android' ? 'settings' : 'build'}.gradle`);
    const paths = found(script, /"(\.\.\/[^"]+)"/g);
    assert.deepEqual(
      paths.filter(path => !existsSync(join(MOBILE, folder, path))),
      [],
    );
  }
});
