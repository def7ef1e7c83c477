import path from 'node:path';

import { build } from 'esbuild';

import { escapeNonAscii } from '../services/storage/escape-non-ascii';

const PROJECT_ROOT = path.join(__dirname, '..');

/** Bundles `widgets/ios` into the one script that the extension evaluates in JavaScriptCore. */
export async function bundleWidgetScript(): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: PROJECT_ROOT,
    entryPoints: ['widgets/ios/index.ts'],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    globalName: 'pinrow',
    platform: 'browser',
    target: 'ios17',
  });
  // esbuild escapes strings, but not regular expressions.
  return escapeNonAscii(outputFiles[0].text);
}
