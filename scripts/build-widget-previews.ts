// Draws the pictures that Android's widget picker shows, from the engine's own scenes.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { SAMPLE_FACTORIES, type SampleName } from '@/components/illustrations/sample-widgets';
import { i18n } from '@/config/i18n';
import { FONT_NAMES } from '@/constants/fonts';
import { WIDGET_SIZE_NAMES } from '@/constants/native';
import type { WidgetSize } from '@/engine/configuration';
import { runPipeline } from '@/engine/pipeline/run-pipeline';
import { buildScene } from '@/engine/scene/build-scene';
import {
  type Scene,
  type SceneNode,
  type TextNode,
  WIDGET_CORNER_RADIUS,
  WIDGET_SIZES,
} from '@/engine/scene/scene';
import { INITIAL_WIDGET_STATE } from '@/engine/scene/widget-state';
import { getWidgetLabels } from '@/locales/widget-labels';
import { FONT_FILES } from '@/plugins/font-files';
import { formatPathSvg } from '@/widgets/android/path-svg';

const OUTPUT_DIRECTORY = 'assets/images/widget-previews';
const PIXELS_PER_POINT = 2;
const CONTEXT = { now: new Date(2027, 0, 9, 9, 41), locale: 'en-GB' };
const SAMPLES: Record<WidgetSize, SampleName> = {
  small: 'savings',
  medium: 'toDo',
  large: 'spending',
};
const TEXT_ANCHORS = {
  left: { name: 'start', widthFraction: 0 },
  center: { name: 'middle', widthFraction: 0.5 },
  right: { name: 'end', widthFraction: 1 },
};

function buildSampleScene(size: WidgetSize): Scene {
  const { widget, table } = SAMPLE_FACTORIES[SAMPLES[size]]({ ...CONTEXT, t: i18n.t });
  return buildScene({
    ...CONTEXT,
    projectId: 'preview',
    widget,
    state: INITIAL_WIDGET_STATE,
    result: runPipeline(table, widget.views[0], CONTEXT),
    fetchedAt: CONTEXT.now.toISOString(),
    warning: null,
    images: new Map(),
    size: WIDGET_SIZES[size],
    labels: getWidgetLabels('en'),
    colorScheme: 'light',
  });
}

/** SVG does not wrap text, so a sample must have only single lines that fit. */
function formatText(node: TextNode): string {
  const anchor = TEXT_ANCHORS[node.align];
  const [family, weight] = FONT_NAMES[node.fontFamily][node.fontWeight].split('_');
  return `<text x="${node.frame.width * anchor.widthFraction}" y="${node.frame.height / 2}"
    text-anchor="${anchor.name}" dominant-baseline="central" font-family="${family}"
    font-weight="${parseInt(weight, 10)}" font-size="${node.fontSize}"
    fill="${node.color}" opacity="${node.opacity}"><![CDATA[${node.text}]]></text>`;
}

function formatNode(node: SceneNode): string {
  switch (node.type) {
    case 'rect':
      return `<rect width="${node.frame.width}" height="${node.frame.height}"
        rx="${node.cornerRadius}" fill="${node.color}" opacity="${node.opacity}"/>`;
    case 'text':
      return formatText(node);
    case 'path':
      return formatPathSvg(node);
    default:
      return '';
  }
}

function renderScene({ size, backgroundColor, nodes }: Scene): Buffer {
  const groups = nodes.map(
    (node) => `<g transform="translate(${node.frame.x} ${node.frame.y})">${formatNode(node)}</g>`,
  );
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}">
      <rect width="100%" height="100%" rx="${WIDGET_CORNER_RADIUS}" fill="${backgroundColor}"/>
      ${groups.join('')}
    </svg>`;
  const font = { loadSystemFonts: false, fontFiles: FONT_FILES };
  return new Resvg(svg, { font, fitTo: { mode: 'zoom', value: PIXELS_PER_POINT } })
    .render()
    .asPng();
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const size of WIDGET_SIZE_NAMES) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${size}.png`), renderScene(buildSampleScene(size)));
}
