import assert from 'node:assert/strict';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { filesIn, kotlinFiles, run, scratchFolder } from './sources.mjs';

const jvmTests = filesIn('test/native/jvm', '.kt');

test('ktlint accepts all Kotlin', () => {
  assert.equal(
    run('ktlint', ['--log-level=error', ...[...kotlinFiles, ...jvmTests].map(({ path }) => path)]),
    '',
  );
});

test('the Kotlin that needs no Android, on the JVM', async (t) => {
  const plain = kotlinFiles.filter(({ text }) => !/^import (android|expo|org\.json|kotlinx)/m.test(text));
  const jar = join(scratchFolder(t), 'tests.jar');
  const sources = [...plain, ...jvmTests].map(({ path }) => path);
  // Expo SDK 57 builds with Kotlin 2.1.
  run('kotlinc', [
    ...sources,
    '-language-version',
    '2.1',
    '-api-version',
    '2.1',
    '-include-runtime',
    '-d',
    jar,
  ]);

  for (const { path } of jvmTests.filter((file) => file.path.endsWith('Test.kt'))) {
    const lines = run('java', ['-cp', jar, `${basename(path, '.kt')}Kt`])
      .trim()
      .split('\n');
    for (const [name, outcome] of lines.map((line) => line.split('\t'))) {
      await t.test(name, () => assert.equal(outcome, 'ok'));
    }
  }
});
