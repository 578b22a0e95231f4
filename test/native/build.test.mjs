import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { test } from 'node:test';
import { filesIn, read, run, scratchFolder } from './sources.mjs';

const MAX_BYTECODE_BYTES = 4_000_000;
const HERMES_MAGIC = 'c61fbc03c103191f';

const expo = (...args) => run('npm', ['run', '-s', 'expo', '--', ...args]);

test('prebuild makes an Android project with the app’s settings', (t) => {
  const project = scratchFolder(t);
  for (const name of ['package.json', 'app.config.ts', 'assets'])
    cpSync(name, join(project, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
  expo('prebuild', project, '--platform', 'android', '--no-install');

  assert.match(
    read(join(project, 'android/app/src/main/AndroidManifest.xml')),
    /android:allowBackup="false"/,
  );
  assert.match(read(join(project, 'android/app/build.gradle')), /applicationId 'app\.glassback'/);
  assert.match(read(join(project, 'android/gradle.properties')), /^android\.minSdkVersion=26$/m);
  assert.match(read(join(project, 'android/gradle.properties')), /^openiapStore=play$/m);
});

test('autolinking finds every class of the module', () => {
  const { modules } = JSON.parse(
    run('npx', ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json']),
  );
  const [project] = modules.find(({ packageName }) => packageName === 'device').projects;
  const configured = JSON.parse(read('modules/device/expo-module.config.json')).android.modules;
  assert.deepEqual(
    project.modules.map(({ classifier }) => classifier),
    configured,
  );
  assert.deepEqual(project.packages, ['app.glassback.device.hardware.VolumeKeyPackage']);
});

test('the Android export is Hermes bytecode within budget, with nothing from dev/ or test/', (t) => {
  const output = scratchFolder(t);
  expo('export', '--platform', 'android', '--source-maps', '--output-dir', output);
  const [map] = filesIn(output, '.hbc.map');
  const bytecode = readFileSync(map.path.replace(/\.map$/, ''));
  const own = JSON.parse(map.text).sources.filter((source) => !source.includes('node_modules/'));

  t.diagnostic(`Android bytecode: ${bytecode.length} bytes`);
  assert.equal(bytecode.subarray(0, 8).toString('hex'), HERMES_MAGIC);
  assert.ok(bytecode.length <= MAX_BYTECODE_BYTES, `${bytecode.length} bytes`);
  assert.ok(own.includes('/platform/device.ts'));
  assert.deepEqual(
    own.filter((source) => /^\/(dev|test|e2e|bench)\//.test(source)),
    [],
  );
});
