import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import { expo, ROOT } from './expo';

const OUT = join(ROOT, '.cache/test-bundles');
const HERMES_MAGIC = 'c61fbc03c103191f';
/** Hermes' compiler is not published for Linux on Arm. */
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

beforeAll(() =>
  expo(
    ['export', '--source-maps', '--output-dir', OUT, ...(hasCompiler ? [] : ['--no-bytecode'])],
    ROOT,
  ),
);
afterAll(() => rmSync(OUT, { recursive: true, force: true }));

describe.each([
  ['ios', 'expo-widgets', 'react-native-android-widget'],
  ['android', 'react-native-android-widget', 'expo-widgets'],
])('the %s bundle', (platform, ownWidgets, otherWidgets) => {
  const read = (file) => readFileSync(join(OUT, file));
  const bundle = () => JSON.parse(read('metadata.json')).fileMetadata[platform].bundle;
  const sources = () =>
    JSON.parse(read(`${bundle()}.map`)).sources.map((it) => it.replace(ROOT, ''));

  (hasCompiler ? test : test.skip)('is Hermes bytecode', () => {
    expect(read(bundle()).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  test('holds the app, and nothing from its tooling, tests or server', () => {
    expect(sources()).toEqual(expect.arrayContaining(['/index.ts', '/src/phone/platform.ts']));
    expect(sources().filter((it) => /^\/(dev|test|bench|tools|functions)\//.test(it))).toEqual([]);
    expect(sources().filter((it) => /^\/src\/.*\.test\.|\/react-native-web\//.test(it))).toEqual(
      [],
    );
  });

  test("holds its own system's widget only", () => {
    const holds = (name) => sources().some((it) => it.includes(`/node_modules/${name}/`));
    expect([holds(ownWidgets), holds(otherWidgets)]).toEqual([true, false]);
  });
});
