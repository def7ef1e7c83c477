// Bundles the production entry for both platforms, and checks that no development code is in it.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|e2e|benchmarks|scripts|plugins|node_modules\/react-native-web)\//;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pinrow-bundles-'));

function listSources(platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(bundleDirectory, name), 'utf8')).sources);
}

describe('expo export', () => {
  before(() => {
    const options = [
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      // The Hermes compiler has no build for Linux on Arm.
      ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
      ...['--source-maps', '--output-dir', outputDirectory],
    ];
    execFileSync('npx', ['expo', 'export', ...options], { stdio: 'inherit' });
  });
  after(() => rmSync(outputDirectory, { recursive: true, force: true }));

  for (const platform of PLATFORMS) {
    test(`the ${platform} bundle has the production entry`, () => {
      assert.ok(listSources(platform).includes('/index.ts'));
    });

    test(`the ${platform} bundle has no development code`, () => {
      const sources = listSources(platform).filter((name) => DEVELOPMENT_SOURCE_PATTERN.test(name));

      assert.deepEqual(sources, []);
    });
  }
});
