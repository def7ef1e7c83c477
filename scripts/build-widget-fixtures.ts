// Writes what the engine and the iOS script really produce, for the Swift tests to decode.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createGalleryScenes } from '@/dev/gallery/gallery-samples';
import { WIDGET_SIZES } from '@/engine/scene/scene';
import { bundleWidgetScript } from '@/plugins/bundle-widget-script';
import { createMapping, createView } from '@/test/factories/configuration';
import { shareSettings, startExtensionProcess } from '@/test/support/extension-process';
import { createWidgetFixture } from '@/test/support/widget-fixture';

const OUTPUT_DIRECTORY = 'targets/.build/fixtures';

function writeFixture(name: string, value: unknown): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.json`), JSON.stringify(value));
}

/** Records a refresh that renews a token and downloads an image, to cover those host calls too. */
async function writeScriptFixtures(): Promise<void> {
  const { services, widget, sheet, sourceAccount, controlSource, advanceMinutes } =
    await createWidgetFixture({
      rows: [['Photo'], ['https://images.test/old.jpg']],
      views: [
        createView({ layout: 'photo', mappings: [createMapping('image', 'Photo', 'image')] }),
      ],
    });
  const cell = 'https://images.test/café[1].jpg';
  await controlSource('setCell', { ...sheet, rowIndex: 1, columnIndex: 0, cell });
  await controlSource('expireTokens', sourceAccount);
  await shareSettings(services);
  advanceMinutes(30);

  const { callScript, hostCalls } = startExtensionProcess(await bundleWidgetScript(), services);
  const request = { widget, size: WIDGET_SIZES.medium, allowsRefresh: true };
  writeFixture('timeline', await callScript('loadTimeline', request));
  writeFixture('choices', await callScript('listChoices'));
  writeFixture('host-calls', hostCalls);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFixture(
  'scenes',
  [...createGalleryScenes('light'), ...createGalleryScenes('dark')].map(({ scene }) => scene),
);
void writeScriptFixtures();
