import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { build, parse } from '@bacons/xcode/json';
import { filesUnder, found, lacking, MOBILE, read, readAll } from './sources';

const text = read('ios/VacationCountdown.xcodeproj/project.pbxproj');
const { objects, rootObject } = parse(text);
const project = objects[rootObject];
const [app, widget] = project.targets.map(id => objects[id]);

const phases = target => target.buildPhases.map(id => objects[id]);
const settings = target =>
  objects[target.buildConfigurationList].buildConfigurations.map(id => objects[id].buildSettings);

/** The path from mobile/ of each file in the project's tree that is not built or installed. */
const paths = new Map();
(function walk(id, folder) {
  const { children, path, sourceTree } = objects[id];
  if (sourceTree === '<group>' && path !== 'Pods') {
    const here = path ? `${folder}/${path}` : folder;
    paths.set(id, here);
    children?.forEach(child => walk(child, here));
  }
})(project.mainGroup, 'ios');

const builtIn = (target, isa) =>
  phases(target)
    .find(phase => phase.isa === isa)
    .files.map(id => paths.get(objects[id].fileRef))
    .sort();

test('the project survives being written and parsed again', () => {
  assert.deepEqual(parse(build(parse(text))), parse(text));
});

test('no reference dangles, and no object is orphaned', () => {
  const referred = found(JSON.stringify(Object.values(objects)), /"([0-9A-F]{24})"/g);
  assert.deepEqual(lacking(referred, Object.keys(objects)), []);
  assert.deepEqual(lacking(Object.keys(objects), [rootObject, ...referred]), []);
  const scheme = readAll('ios/VacationCountdown.xcodeproj', /\.xcscheme$/);
  assert.deepEqual(found(scheme, /BlueprintIdentifier = "(\w+)"/g), [project.targets[0]]);
});

test('every file that the project names exists', () => {
  const inSettings = [...settings(app), ...settings(widget)].flatMap(values => [
    `ios/${values.INFOPLIST_FILE}`,
    `ios/${values.CODE_SIGN_ENTITLEMENTS}`,
  ]);
  const images = filesUnder('ios/VacationCountdown', /(icon|image)set\/Contents\.json$/).flatMap(
    path => JSON.parse(read(path)).images.map(image => join(path, '..', image.filename)),
  );
  const named = [...paths.values(), ...inSettings, ...images];
  assert.deepEqual(
    named.filter(path => !existsSync(join(MOBILE, path))),
    [],
  );
});

test('each target compiles its own folder and the shared one', () => {
  for (const target of [app, widget]) {
    const sources = [target.name, 'Shared'].flatMap(name =>
      filesUnder(`ios/${name}`, /\.(swift|mm)$/),
    );
    assert.deepEqual(builtIn(target, 'PBXSourcesBuildPhase'), sources.sort());
  }
  assert.deepEqual(builtIn(app, 'PBXResourcesBuildPhase'), [
    'ios/VacationCountdown/Images.xcassets',
    'ios/VacationCountdown/PrivacyInfo.xcprivacy',
  ]);
});

test('the app builds the widget and embeds it before its own scripts', () => {
  assert.equal(widget.productType, 'com.apple.product-type.app-extension');
  assert.match(read('ios/CountdownWidget/Info.plist'), /com\.apple\.widgetkit-extension/);
  assert.deepEqual(
    app.dependencies.map(id => objects[objects[id].target]),
    [widget],
  );
  const order = phases(app);
  const embed = order.find(phase => phase.isa === 'PBXCopyFilesBuildPhase');
  const PLUG_INS = 13;
  assert.equal(embed.dstSubfolderSpec, PLUG_INS);
  assert.deepEqual(
    embed.files.map(id => objects[id].fileRef),
    [widget.productReference],
  );
  // Embedding after Crashlytics' script makes a build cycle.
  const earlierScripts = order.slice(0, order.indexOf(embed)).filter(phase => phase.shellScript);
  assert.deepEqual(
    earlierScripts.map(phase => phase.name),
    ['[CP] Check Pods Manifest.lock'],
  );
});

test("the widget's bundle id extends the app's, and they share one version", () => {
  settings(widget).forEach((values, index) => {
    const appValues = settings(app)[index];
    assert.ok(
      values.PRODUCT_BUNDLE_IDENTIFIER.startsWith(`${appValues.PRODUCT_BUNDLE_IDENTIFIER}.`),
    );
    for (const key of ['MARKETING_VERSION', 'CURRENT_PROJECT_VERSION']) {
      assert.equal(values[key] ?? appValues[key], undefined, `${key} belongs in Settings.xcconfig`);
    }
  });
  for (const id of objects[project.buildConfigurationList].buildConfigurations) {
    assert.equal(paths.get(objects[id].baseConfigurationReference), 'ios/Settings.xcconfig');
  }
});

test('Info.plist names settings, assets and a scene delegate that exist', () => {
  const plists = ['VacationCountdown', 'CountdownWidget']
    .map(name => readAll(`ios/${name}`, /Info\.plist$|\.entitlements$/))
    .join();
  const ours = found(plists, /\$\((?!PRODUCT_|EXECUTABLE_)(\w+)\)/g);
  assert.deepEqual(lacking(ours, found(read('ios/Settings.xcconfig'), /^(\w+) =/gm)), []);

  const assets = filesUnder('ios/VacationCountdown/Images.xcassets', /set$/).join('\n');
  const launch = found(plists, /<key>UI(?:Color|Image)Name<\/key>\s*<string>(\w+)/g);
  assert.deepEqual(lacking([...launch, 'AppIcon'], found(assets, /(\w+)\.\w+set$/gm)), []);

  const classes = found(readAll('ios/VacationCountdown', /\.swift$/), /class (\w+)/g);
  assert.deepEqual(lacking(found(plists, /MODULE_NAME\)\.(\w+)/g), classes), []);
});
