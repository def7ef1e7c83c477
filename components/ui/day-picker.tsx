import DateTimePicker from '@react-native-community/datetimepicker';
import { type ComponentType, createContext, type ReactElement, use } from 'react';
import { Platform } from 'react-native';

import { getLocalDay, getLocalMidnight } from '@/engine/table/calendar-days';
import { useTheme } from '@/hooks/use-theme';

export interface DayPickerProps {
  readonly day: string;
  readonly onChange: (day: string) => void;
  /** Must unmount the picker. */
  readonly onClose: () => void;
}

/** The platform's calendar: inline on iOS, a dialog on Android. */
function PlatformDayPicker({ day, onChange, onClose }: DayPickerProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  return (
    <DateTimePicker
      testID="day-picker"
      value={getLocalMidnight(day)}
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      accentColor={colors.primary}
      themeVariant={colorScheme}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        // The dialog would open again on the next render.
        if (Platform.OS === 'android') {
          onClose();
        }
        onChange(getLocalDay(date));
      }}
    />
  );
}

/** Lets an entry point replace the platform's calendar. */
export const DayPickerContext = createContext<{ readonly Picker: ComponentType<DayPickerProps> }>({
  Picker: PlatformDayPicker,
});

export function DayPicker(props: DayPickerProps): ReactElement {
  const { Picker } = use(DayPickerContext);
  return <Picker {...props} />;
}
