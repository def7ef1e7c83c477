import { copyFile, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod, withPlugins } from 'expo/config-plugins';

import { bundleWidgetScript } from './bundle-widget-script';
import { FONT_FILES } from './font-files';
import { type NativeStrings, readNativeStrings } from './read-native-strings';

const RESOURCES_DIRECTORY = 'targets/widget/assets';

/** The localisation keys that the Swift code uses. */
const STRING_SELECTORS: Record<string, (strings: NativeStrings) => string> = {
  'picker.title': (strings) => strings.picker.title,
  'picker.description': (strings) => strings.picker.description,
  'picker.parameter': (strings) => strings.picker.parameter,
  unavailable: (strings) => strings.unavailable,
};

function createStringCatalog(): string {
  const languages = Object.entries(readNativeStrings());
  const entries = Object.entries(STRING_SELECTORS).map(([key, selectString]) => {
    const localizations = languages.map(([language, strings]) => [
      language,
      { stringUnit: { state: 'translated', value: selectString(strings) } },
    ]);
    return [key, { extractionState: 'manual', localizations: Object.fromEntries(localizations) }];
  });
  const catalog = { sourceLanguage: 'en', strings: Object.fromEntries(entries), version: '1.0' };
  return JSON.stringify(catalog, null, 2);
}

async function writeResources(projectRoot: string): Promise<void> {
  const outputDirectory = path.join(projectRoot, RESOURCES_DIRECTORY);
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  await Promise.all([
    writeFile(path.join(outputDirectory, 'engine.js'), await bundleWidgetScript()),
    writeFile(path.join(outputDirectory, 'Localizable.xcstrings'), createStringCatalog()),
    ...FONT_FILES.map((file) =>
      copyFile(path.join(projectRoot, file), path.join(outputDirectory, path.basename(file))),
    ),
  ]);
}

const withResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      await writeResources(modConfig.modRequest.projectRoot);
      return modConfig;
    },
  ]);

/** Adds the extension's target, with its script, fonts and translations as resources. */
export const withIosWidget: ConfigPlugin = (config) =>
  withPlugins(config, ['@bacons/apple-targets', withResources]);
