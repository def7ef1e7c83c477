import { execFileSync } from 'node:child_process';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ScreenFooter } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { ThemeRoot } from '@/components/ui/theme-root';
import { COLORS } from '@/constants/theme';
import { updatePreferences } from '@/stores/preferences-store';
import { saveDraft } from '@/test/support/render-editor';
import { pressButtons, renderNewProject } from '@/test/support/render-new-project';

// Other tests leave `className` unconverted, and the browser uses CSS. This runs the phone's path.
const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
  encoding: 'utf8',
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  stdio: 'pipe',
});

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

function renderCard() {
  render(
    <ThemeRoot>
      <Card testID="card">
        <Text variant="title" color="primary">
          Title
        </Text>
        <Button label="Save" size="pill" onPress={jest.fn()} />
      </Card>
    </ThemeRoot>,
  );
}

test.each(['light', 'dark'] as const)('colour classes follow the %s appearance', (appearance) => {
  renderCard();

  act(() => updatePreferences({ appearance }));

  expect(screen.getByTestId('card')).toHaveStyle({ backgroundColor: COLORS[appearance].surface });
  expect(screen.getByText('Title')).toHaveStyle({ color: COLORS[appearance].primary });
});

test('a text variant selects a font family and no font weight', () => {
  renderCard();

  expect(screen.getByText('Title')).toHaveStyle({
    fontFamily: 'Inter_700Bold',
    fontWeight: undefined,
    fontSize: 21,
    lineHeight: 27,
  });
});

test.each([
  { width: 320, fontSize: 27 },
  { width: 360, fontSize: 32 },
])('a large title has fontSize $fontSize at window width $width', ({ width, fontSize }) => {
  render(<Text variant="largeTitle">Title</Text>);

  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width } }));

  expect(screen.getByText('Title')).toHaveStyle({ fontSize });
});

test('the smallest button has a 44-point touch target', () => {
  renderCard();

  expect(screen.getByRole('button')).toHaveStyle({ minHeight: 44 });
});

test('a button fades while it is pressed', () => {
  renderCard();

  fireEvent(screen.getByRole('button'), 'pressIn');

  expect(screen.getByRole('button').props.style.opacity).toBeCloseTo(0.7);
});

test('a disabled row dims its title and not its subtitle', () => {
  render(<ListRow title="Garden" subtitle="No permission" isDisabled onPress={jest.fn()} />);

  expect(screen.getByText('Garden').props.style.opacity).toBeCloseTo(0.4);
  expect(screen.getByText('No permission').props.style.opacity).toBeUndefined();
});

test('a footer takes the height of its content, up to a maximum', () => {
  render(
    <ScreenFooter>
      <Text>Terms</Text>
    </ScreenFooter>,
  );

  expect(screen.root).toHaveStyle({ flexGrow: 0, flexShrink: 0, maxHeight: '60%' });
});

test('no class remounts a component on the way from a template to its project', async () => {
  // nativewind reports each remount through console.log.
  const log = jest.spyOn(console, 'log');
  const services = await renderNewProject();

  await pressButtons('To Do List', 'Google Sheets', 'Create in Google Sheets');
  await saveDraft(services);

  expect(log).not.toHaveBeenCalled();
});
