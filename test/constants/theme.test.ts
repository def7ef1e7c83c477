import { COLORS } from '@/constants/theme';
import { getContrast, MIN_TEXT_CONTRAST } from '@/engine/scene/colors';

describe.each(['light', 'dark'] as const)('the %s scheme', (colorScheme) => {
  const colors = COLORS[colorScheme];

  test.each([
    ['text', 'background'],
    ['textMuted', 'background'],
    ['textMuted', 'surface'],
    ['textMuted', 'track'],
    ['primary', 'background'],
    ['primary', 'primaryContainer'],
    ['onPrimary', 'primary'],
    ['onPrimary', 'danger'],
    ['danger', 'background'],
    ['danger', 'dangerContainer'],
    ['warning', 'warningContainer'],
    ['success', 'surface'],
    ['onPremium', 'premium'],
  ] as const)('keeps %s readable on %s', (textToken, backgroundToken) => {
    expect(getContrast(colors[textToken], colors[backgroundToken])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
