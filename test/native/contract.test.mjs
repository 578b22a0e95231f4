import assert from 'node:assert/strict';
import { test } from 'node:test';
import ts from 'typescript';
import { allKotlin, captures, filesIn, kotlinFiles, read } from './sources.mjs';

const interfaces = new Map(
  filesIn('modules/device/src', 'native.ts')
    .flatMap(({ path, text }) => ts.createSourceFile(path, text, ts.ScriptTarget.Latest).statements)
    .filter((statement) => ts.isInterfaceDeclaration(statement))
    .map(({ name, members }) => [name.text, members]),
);
const keysOf = (name) => (interfaces.get(name) ?? []).map((member) => member.name.text).sort();
const named = (pattern) => [...interfaces.keys()].filter((name) => pattern.test(name)).sort();

function kotlinFunctions(text) {
  const definitions = text.matchAll(
    /AsyncFunction\("(\w+)"\)(?: Coroutine|\.Coroutine<Any>)? \{(?:\s*((?:\w+: [\w<>?]+,?\s*)*)->)?/g,
  );
  return Object.fromEntries(
    [...definitions].map(([, name, parameters = '']) => [
      name,
      parameters.match(/: (?!Promise)/g)?.length ?? 0,
    ]),
  );
}

/** The keys that Kotlin writes in the function that returns a record, or reads in the one that takes it. */
function kotlinKeys(record) {
  const written = allKotlin.search(new RegExp(`\\): ${record} [={]`));
  if (written < 0) {
    const [reader = ''] = allKotlin.match(new RegExp(`\\(raw: ${record}\\)[^]*?\\n[)}]`)) ?? [];
    return captures(reader, /raw\.\w+\("(\w+)"\)/g);
  }
  const start = allKotlin.indexOf('mapOf(', written) + 'mapOf('.length;
  let end = start;
  for (let depth = 1; depth > 0; end++) depth += { '(': 1, ')': -1 }[allKotlin[end]] ?? 0;
  return captures(allKotlin.slice(start, end), /"(\w+)" to\b/g);
}

for (const module of named(/Module$/)) {
  const topic = module.replace('Module', '');
  const { text } = kotlinFiles.find(({ path }) => path.endsWith(`/${module}.kt`));

  test(`${module} has the same functions and argument counts in both halves`, () => {
    const declared = interfaces.get(module).map(({ name, parameters }) => [name.text, parameters.length]);
    assert.deepEqual(kotlinFunctions(text), Object.fromEntries(declared));
  });

  test(`${module} declares and sends exactly the events that TypeScript expects`, () => {
    assert.deepEqual(captures(text.match(/ Events\(.*\)/)?.[0] ?? '', /"(\w+)"/g), keysOf(`${topic}Events`));
    assert.deepEqual(captures(text, /sendEvent\("(\w+)"/g), keysOf(`${topic}Events`));
  });

  test(`${module} is registered under the name that the phone entry asks for`, () => {
    assert.deepEqual(captures(text, / Name\("(\w+)"\)/g), [`Glassback${topic}`]);
    assert.ok(
      read('platform/device.ts').includes(`${topic.toLowerCase()}: requireNativeModule('Glassback${topic}')`),
    );
    assert.ok(
      read('modules/device/expo-module.config.json').includes(
        `"${captures(text, /^package (.+)/gm)}.${module}"`,
      ),
    );
  });
}

test('both halves know the same records', () => {
  assert.deepEqual(captures(allKotlin, /typealias (Raw\w+)/g), named(/^Raw/));
});

for (const record of named(/^Raw/)) {
  test(`${record} has the same keys in both halves`, () =>
    assert.deepEqual(kotlinKeys(record), keysOf(record)));
}

test('TypeScript knows every reason that Kotlin gives', () => {
  const known = captures(read('modules/device/src/reading.ts'), /\| '(\w+)'/g);
  assert.deepEqual(
    captures(allKotlin, /missing\("(\w+)"\)/g).filter((reason) => !known.includes(reason)),
    [],
  );
});

test('each topic of a tick answers to its own name', () => {
  const topics = keysOf('RawTick').filter((key) => key !== 'uptimeMs' && key !== 'files');
  assert.deepEqual(captures(allKotlin, /"(\w+)" to ifAsked\("\1"\)/g), topics);
});

// Without the type argument, such a lambda matches both the zero-parameter and one-parameter overloads.
test('a Coroutine lambda with no parameters has an explicit type argument', () => {
  assert.deepEqual(captures(allKotlin, /AsyncFunction\("(\w+)"\) Coroutine \{(?!\s*\w+: )/g), []);
});
