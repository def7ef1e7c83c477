import type { ReactNode } from 'react';

import type { DayPickerProps } from '@/components/ui/day-picker';
import { FONT_NAMES } from '@/constants/fonts';
import { useTheme } from '@/hooks/use-theme';

/** Stands in for the platform's calendar, which draws nothing in a browser. */
export function FakeDayPicker({ day, onChange }: DayPickerProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  return (
    <input
      type="date"
      aria-label="Calendar"
      max="9999-12-31"
      value={day}
      // The value is empty while a part of the date is missing.
      onChange={({ target }) => target.value !== '' && onChange(target.value)}
      style={{
        colorScheme,
        color: colors.text,
        background: colors.primaryContainer,
        fontFamily: FONT_NAMES.inter.medium,
        borderRadius: 14,
        marginTop: 12,
        padding: 14,
      }}
    />
  );
}
