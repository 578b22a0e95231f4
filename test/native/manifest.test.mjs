import assert from 'node:assert/strict';
import { test } from 'node:test';
import { allKotlin, captures, filesIn, kotlinFiles, MAIN, manifest, read } from './sources.mjs';

const permissionsIn = (text) => captures(text, /<uses-permission[^>]*"android\.permission\.(\w+)"/g);

/** The hardware that Google Play assumes an app needs when it asks for a permission. */
const IMPLIED = {
  ACCESS_COARSE_LOCATION: ['location', 'location.network'],
  ACCESS_FINE_LOCATION: ['location', 'location.gps'],
  ACCESS_WIFI_STATE: ['wifi'],
  CHANGE_WIFI_STATE: ['wifi'],
  BLUETOOTH: ['bluetooth'],
  CAMERA: ['camera', 'camera.autofocus'],
  NFC: ['nfc'],
  READ_PHONE_STATE: ['telephony'],
  RECORD_AUDIO: ['microphone'],
};

test('no permission makes any hardware required', () => {
  const optional = captures(manifest, /"android\.hardware\.([\w.]+)" android:required="false"/g);
  const implied = permissionsIn(manifest).flatMap((permission) => IMPLIED[permission] ?? []);
  assert.deepEqual(
    implied.filter((feature) => !optional.includes(feature)),
    [],
  );
  assert.equal(manifest.match(/<uses-feature/g).length, optional.length);
});

test('every permission that the code asks for or checks is declared', () => {
  const declared = permissionsIn(
    manifest + read('node_modules/expo-file-system/android/src/main/AndroidManifest.xml'),
  );
  const used = [
    ...captures(read('modules/device/src/access/permissions.ts'), /'([A-Z_]+)'/g),
    ...captures(allKotlin, /Manifest\.permission\.(\w+)/g),
  ];
  assert.deepEqual(
    used.filter((permission) => !declared.includes(permission)),
    [],
  );
});

test('every class that the manifest or the module config names exists', () => {
  const classes = kotlinFiles.flatMap(({ text }) =>
    captures(text, /^class (\w+)/gm).map((name) => `${captures(text, /^package (.+)/gm)}.${name}`),
  );
  const mentioned = captures(
    manifest + read('modules/device/expo-module.config.json'),
    /"(app\.glassback\.[\w.]+)"/g,
  );
  assert.deepEqual(
    mentioned.filter((name) => !classes.includes(name)),
    [],
  );
  assert.doesNotMatch(manifest, /android:name="\./, 'class names are written in full');
});

test('every resource that the manifest, the code or another resource names exists', () => {
  const files = filesIn(`${MAIN}/res`, '.xml');
  const xml = manifest + files.map(({ text }) => text).join('\n');
  const defined = [
    ...files.map(({ path }) => path.replace(/.*\/res\/([a-z]+)[^/]*\/(\w+)\.xml/, '$1/$2')),
    ...[...xml.matchAll(/<(string|color|style) name="(\w+)"/g)].map(([, type, name]) => `${type}/${name}`),
    ...captures(xml, /"@\+(id\/\w+)"/g),
  ];
  const used = [
    ...captures(xml, /[">]@(\w+\/\w+)/g),
    ...captures(allKotlin, /(?<![.\w])R\.(\w+\.\w+)/g).map((name) => name.replace('.', '/')),
  ];
  assert.deepEqual(
    used.filter((name) => !defined.includes(name)),
    [],
  );
});
