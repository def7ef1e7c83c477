import path from 'node:path';

import { build } from 'esbuild';

const PROJECT_ROOT = path.join(__dirname, '..');

/** esbuild leaves regular expressions unescaped, and one such character doubles the source's memory. */
function escapeNonAscii(source: string): string {
  return source.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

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
  return escapeNonAscii(outputFiles[0].text);
}
