import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const MAIN = 'modules/device/android/src/main';

export const read = (path) => readFileSync(path, 'utf8');

export function filesIn(folder, ending) {
  const paths = readdirSync(folder, { recursive: true }).filter((name) => name.endsWith(ending));
  return paths.map((name) => join(folder, name)).map((path) => ({ path, text: read(path) }));
}

export const kotlinFiles = filesIn(MAIN, '.kt');
export const allKotlin = kotlinFiles.map(({ text }) => text).join('\n');
export const manifest = read(`${MAIN}/AndroidManifest.xml`);

/** The first group of every match, without repeats, sorted. */
export const captures = (text, pattern) =>
  [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();

export function run(command, args, options) {
  try {
    return execFileSync(command, args, { encoding: 'utf8', stdio: 'pipe', maxBuffer: 2 ** 26, ...options });
  } catch (error) {
    throw new Error(`${error.message}\n${error.stdout ?? ''}`);
  }
}

export function scratchFolder(t) {
  const folder = mkdtempSync(join(tmpdir(), 'glassback-'));
  t.after(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
