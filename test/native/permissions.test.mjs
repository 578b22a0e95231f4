import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { captures, read, run } from './sources.mjs';

function listAppPermissions() {
  const config = JSON.parse(
    run('npm', ['run', '-s', 'expo', '--', 'config', '--type', 'introspect', '--json']),
  );
  const elements = config._internal.modResults.android.manifest.manifest['uses-permission'];
  return elements.map((element) => element.$['android:name']);
}

function listLibraryPermissions() {
  const { modules } = JSON.parse(
    run('npx', ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json']),
  );
  return modules
    .flatMap(({ projects = [] }) => projects)
    .map(({ sourceDir }) => `${sourceDir}/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => captures(read(manifestPath), /<uses-permission\s+android:name="([\w.]+)"/g));
}

test('the manifests request exactly the permissions for which docs/privacy.md names a feature', () => {
  const requestedNames = [...listAppPermissions(), ...listLibraryPermissions()].join('\n');
  const tableCells = captures(read('docs/privacy.md'), /^\| (`[^|]+)\|/gm).join('\n');
  assert.deepEqual(captures(requestedNames, /(\w+)$/gm), captures(tableCells, /`(\w+)`/g));
});
