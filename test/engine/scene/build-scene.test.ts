import { BLACK, COLOR_PRESETS, getContrast, WHITE } from '@/engine/scene/colors';
import { buildMessageScene } from '@/engine/scene/message-scene';
import { WIDGET_SIZES } from '@/engine/scene/scene';
import { measureText } from '@/engine/scene/text-metrics';
import { createFilter, createFormat } from '@/test/factories/configuration';
import {
  createNames,
  createScene,
  findAction,
  getContrastOverImage,
  getNodes,
  getTextNode,
  getTexts,
  IMAGE_URL,
  LOCAL_IMAGE,
  SCENE_ENVIRONMENT,
} from '@/test/factories/scene';

const PROJECT_LINK = 'pinrow://projects/project-1';
const EDITOR_ACTION = {
  type: 'openLink',
  url: `${PROJECT_LINK}/widgets/widget-1/edit?viewId=view-1`,
};
const SIX_VIEW_NAMES = ['Today', 'Week', 'Overdue', 'Kitchen', 'Garden', 'Done'];

test('the body links to the project', () => {
  expect(createScene().link).toBe(PROJECT_LINK);
});

test('a reported size of 0 × 0 gives the default size', () => {
  expect(createScene({ size: { width: 0, height: 0 } }).size).toEqual(WIDGET_SIZES.medium);
});

test('the summary has the name, the warning, the rows and the time', () => {
  const scene = createScene({ cells: { Task: ['Mop', 'Dust'] }, warning: 'signInNeeded' });

  expect(scene.accessibilitySummary).toBe('Home. Sign in to source. Mop, Dust. Updated 09:41');
});

describe('header', () => {
  test('has no tab for a single view', () => {
    expect(findAction(createScene(), 'All')).toBeUndefined();
  });

  test.each(Object.entries(WIDGET_SIZES))(
    'has a tab for each of six views at the %s size',
    (_, size) => {
      const scene = createScene({ viewNames: SIX_VIEW_NAMES, size });

      expect(SIX_VIEW_NAMES.map((name) => findAction(scene, name))).toEqual(
        [1, 2, 3, 4, 5, 6].map((number) => ({ type: 'selectView', viewId: `view-${number}` })),
      );
    },
  );

  test('abbreviates only the inactive tabs when the names do not fit', () => {
    const scene = createScene({
      viewNames: SIX_VIEW_NAMES,
      size: WIDGET_SIZES.small,
      state: { activeViewId: 'view-2' },
    });

    expect(getTexts(scene).slice(0, 7)).toEqual(['Home', 'T', 'Week', 'O', 'K', 'G', 'D']);
  });

  test('names all six tabs on the medium widget of a small phone', () => {
    const scene = createScene({ viewNames: SIX_VIEW_NAMES, size: { width: 292, height: 141 } });

    expect(getTexts(scene).slice(1, 7)).toEqual(SIX_VIEW_NAMES);
  });

  test('abbreviates to three letters where the tabs have room for them', () => {
    const viewNames = ['Due today', 'Overdue', 'Kitchen'];

    const scene = createScene({ viewNames, size: WIDGET_SIZES.small });

    expect(getTexts(scene).slice(1, 4)).toEqual(['Due today', 'Ove', 'Kit']);
  });

  test('abbreviates names with the same first word to the part that differs', () => {
    const scene = createScene({ viewNames: createNames('View', 6), size: WIDGET_SIZES.small });

    expect(getTexts(scene).slice(1, 7)).toEqual(['View 1', '2', '3', '4', '5', '6']);
  });

  test("makes the active tab's fill translucent in tinted mode", () => {
    const [tabFill] = getNodes(createScene({ viewNames: ['Today', 'Week'] }), 'rect');

    expect(tabFill.tintedOpacity).toBeLessThan(0.5);
  });
});

describe('footer', () => {
  test('gives its note more than the estimated width', () => {
    const note = getTextNode(createScene({ cells: { Task: createNames('Task', 10) } }), '+7 more');

    expect(note.frame.width).toBeGreaterThan(measureText(note.text, note) + note.fontSize);
  });

  test('refreshes on a tap', () => {
    expect(findAction(createScene(), 'Refresh')).toEqual({ type: 'refresh' });
  });

  test.each(Object.entries(WIDGET_SIZES))(
    'keeps the data and time beside a warning at the %s size',
    (_, size) => {
      const scene = createScene({ warning: 'askOwner', size });

      expect(getTexts(scene)).toEqual([
        'Home',
        'Mop',
        'Ask owner for source access',
        'Updated 09:41',
      ]);
    },
  );

  test.each([
    ['signInNeeded', 'Sign in to source', 'pinrow://sources'],
    ['updateFailed', "Couldn't update", PROJECT_LINK],
    ['sourceMissing', 'Source not found', PROJECT_LINK],
    ['writeRefused', "Couldn't save your tick", `${PROJECT_LINK}/widgets/widget-1?viewId=view-1`],
  ] as const)('links the %s warning to the screen that resolves it', (warning, text, url) => {
    expect(findAction(createScene({ warning }), text)).toEqual({ type: 'openLink', url });
  });

  test.each(['#FFFFFF', '#1B1F22', '#0A5568', '#C2342A'])(
    'has a readable warning on %s',
    (bgColor) => {
      const scene = createScene({ warning: 'signInNeeded', style: { bgColor } });

      expect(
        getContrast(getTextNode(scene, 'Sign in to source').color, bgColor),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});

describe('messages', () => {
  const missingFilterRules = { filters: [createFilter('Visibility', 'eq', 'Public')] };

  test.each([
    ['No data yet', { result: null, fetchedAt: null }],
    ['Nothing to show', { cells: { Task: [] } }],
    ['Missing column “Visibility”', { rules: missingFilterRules }],
    ['Choose a column', { slots: {} }],
  ])('shows "%s"', (text, options) => {
    expect(getTexts(createScene(options))).toContain(text);
  });

  test.each([
    ['a missing filter column', { rules: missingFilterRules }],
    ['an unmapped required slot', { slots: {} }],
  ])('links %s to the editor', (_, options) => {
    expect(getNodes(createScene(options), 'tapTarget')[0].action).toEqual(EDITOR_ACTION);
  });

  test.each([
    ['projectRemoved', 'Project removed'],
    ['widgetRemoved', 'Widget removed'],
    ['unconfigured', 'Choose a widget'],
    ['signedOut', 'Signed out'],
  ] as const)('titles the %s scene "%s"', (kind, title) => {
    expect(getTexts(buildMessageScene(kind, SCENE_ENVIRONMENT))[0]).toBe(title);
  });
});

describe('background image', () => {
  test('is the local copy', () => {
    expect(createScene({ style: { bgImageUri: IMAGE_URL } }).backgroundImage).toEqual(LOCAL_IMAGE);
  });

  test.each([
    [null, '#000000'],
    ['#222222', '#FFFFFF'],
  ])('with fontColor %s lies under a scrim of %s', (fontColor, color) => {
    const scene = createScene({ style: { bgImageUri: IMAGE_URL, fontColor } });

    expect(scene.nodes[0]).toMatchObject({ type: 'rect', color, frame: scene.size });
  });

  test.each([
    ...Object.values(COLOR_PRESETS).map(({ background }) => background),
    '#808080',
    '#E02020',
  ])('keeps text readable over white and black with bgColor %s', (bgColor) => {
    const scene = createScene({ style: { bgImageUri: IMAGE_URL, bgColor } });

    const contrasts = [WHITE, BLACK].map((imageColor) =>
      getContrastOverImage(scene, getTextNode(scene, 'Mop'), imageColor),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  test("keeps a rule's colour distinct from the other text", () => {
    const scene = createScene({
      cells: { Task: ['Mop', 'Dust'] },
      style: { bgImageUri: IMAGE_URL },
      rules: { formats: [createFormat('Task', 'eq', 'Mop', '#C2342A')] },
    });

    expect(
      getContrast(getTextNode(scene, 'Mop').color, getTextNode(scene, 'Dust').color),
    ).toBeGreaterThan(1.4);
  });

  test("keeps a rule's colour readable where the image is white", () => {
    const scene = createScene({
      style: { bgImageUri: IMAGE_URL },
      rules: { formats: [createFormat('Task', 'eq', 'Mop', '#C2342A')] },
    });

    expect(getContrastOverImage(scene, getTextNode(scene, 'Mop'))).toBeGreaterThanOrEqual(3);
  });

  test('leaves the plain background until it is downloaded', () => {
    expect(createScene({ style: { bgImageUri: IMAGE_URL }, images: new Map() })).toEqual(
      createScene(),
    );
  });
});
