import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT } from './environment';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dist');
const PLATFORMS = ['ios', 'android'] as const;

/** Six text fonts and one icon font. */
const EXPECTED_FONT_COUNT = 7;
const EXPECTED_MOMENT_LOCALES = ['es', 'fr', 'pt', 'sw'];
const NON_PRODUCT_SOURCE = /^\/?(dev|testing|e2e|benchmarks)\/|node_modules\/react-native-web\//;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { assets: { ext: string }[] }>;
}

function readJson<Content>(...pathSegments: string[]): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, ...pathSegments), 'utf8')) as Content;
}

function readBundleSources(platform: Platform): string[] {
  const directory = path.join('_expo/static/js', platform);
  return readdirSync(path.join(OUTPUT_DIRECTORY, directory))
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => readJson<{ sources: string[] }>(directory, fileName).sources);
}

function checkBundle(platform: Platform): void {
  const sources = readBundleSources(platform);
  assert.ok(
    sources.includes('/src/AppRoot.tsx'),
    `${platform} source map must list /src/AppRoot.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCT_SOURCE.test(source)),
    [],
  );

  const momentLocales = sources.flatMap(
    (source) => /moment\/locale\/(.+)\.js$/.exec(source)?.[1] ?? [],
  );
  assert.deepEqual(momentLocales.sort(), EXPECTED_MOMENT_LOCALES);

  const { assets } = readJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, EXPECTED_FONT_COUNT);
  console.log(`${platform}: ${sources.length} modules, none from development code`);
}

// React Native ships no Hermes compiler for Linux on Arm.
const bytecodeArguments =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
execFileSync('npx', ['expo', 'export', '--source-maps', ...bytecodeArguments], {
  cwd: REPOSITORY_ROOT,
  stdio: 'inherit',
});
PLATFORMS.forEach(checkBundle);
