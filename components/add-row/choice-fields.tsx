import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { ChipRow } from '@/components/add-row/chip-row';
import type { FieldProps } from '@/components/add-row/field-props';
import { MultiSelectSheet } from '@/components/add-row/multi-select-sheet';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { DayPicker } from '@/components/ui/day-picker';
import { Icon, type IconName } from '@/components/ui/icon';
import { OptionSheet } from '@/components/ui/option-sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { CHECKED_TEXT } from '@/engine/rows/new-row';
import { splitOptions, toggleOption } from '@/engine/rows/select-options';
import { formatCalendarDay } from '@/engine/scene/date-format';
import { addDays, DAYS_PER_WEEK, getLocalDay } from '@/engine/table/calendar-days';
import { useLocale } from '@/hooks/use-locale';
import { useServices } from '@/hooks/use-services';

const MAX_OPTION_CHIP_COUNT = 8;

interface PickerButtonProps {
  readonly label: string;
  readonly text: string;
  readonly placeholder: string;
  readonly icon: IconName;
  readonly onPress: () => void;
}

function PickerButton({
  label,
  text,
  placeholder,
  icon,
  onPress,
}: PickerButtonProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="label" className="px-1">
        {label}
      </Text>
      <Pressable
        role="button"
        aria-label={`${label}, ${text || placeholder}`}
        onPress={onPress}
        className="min-h-[52px] flex-row items-center gap-2 rounded-button border-[1.5px] border-border bg-surface px-3.5 py-2 active:opacity-70"
      >
        <Text
          variant="headline"
          weight="regular"
          color={text ? 'text' : 'textMuted'}
          className="flex-1"
        >
          {text || placeholder}
        </Text>
        <Icon name={icon} color="primary" />
      </Pressable>
    </View>
  );
}

export function DateField({ field, value, onChangeText }: FieldProps): ReactElement {
  const { t } = useTranslation(['widget-detail', 'widget']);
  const { locale } = useLocale();
  const today = getLocalDay(useServices().clock.getNow());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const choices = [
    { label: t('widget:yesterday'), day: addDays(today, -1) },
    { label: t('widget:today'), day: today },
    { label: t('widget:tomorrow'), day: addDays(today, 1) },
    { label: t('addRow.nextWeek'), day: addDays(today, DAYS_PER_WEEK) },
    { label: t('addRow.noDate'), day: '' },
  ];

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
    // The inline calendar reports nothing for a tap on the day that it opens with.
    if (!isPickerOpen && value === '') {
      onChangeText(today);
    }
  }

  return (
    <View>
      <PickerButton
        label={field.column.name}
        text={value && formatCalendarDay(value, 'dayMonthYear', locale)}
        placeholder={t('addRow.noDate')}
        icon="event"
        onPress={togglePicker}
      />
      <ChipRow>
        {choices.map(({ label, day }) => (
          <Chip
            key={day}
            label={label}
            isSelected={day === value}
            onPress={() => onChangeText(day)}
          />
        ))}
      </ChipRow>
      {isPickerOpen && (
        <DayPicker
          day={value || today}
          onChange={onChangeText}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

export function SelectField({ field: { column }, value, onChangeText }: FieldProps): ReactElement {
  const { t } = useTranslation('widget-detail', { keyPrefix: 'addRow' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = (column.options ?? []).filter(Boolean);
  const selectedOptions = column.isMultiSelect ? splitOptions(value, options) : [value];
  const sheetProps = {
    isOpen: isSheetOpen,
    onClose: () => setIsSheetOpen(false),
    title: column.name,
  };

  function handleToggle(option: string): void {
    if (column.isMultiSelect) {
      onChangeText(toggleOption(value, option, options));
    } else {
      onChangeText(option === value ? '' : option);
    }
  }

  return (
    <View>
      <PickerButton
        label={column.name}
        text={value}
        placeholder={t('noOption')}
        icon="expand-more"
        onPress={() => setIsSheetOpen(true)}
      />
      <ChipRow>
        {options.slice(0, MAX_OPTION_CHIP_COUNT).map((option) => (
          <Chip
            key={option}
            label={option}
            isSelected={selectedOptions.includes(option)}
            onPress={() => handleToggle(option)}
          />
        ))}
      </ChipRow>
      {column.isMultiSelect ? (
        <MultiSelectSheet
          {...sheetProps}
          options={options}
          selectedOptions={selectedOptions}
          onToggle={handleToggle}
        />
      ) : (
        <OptionSheet
          {...sheetProps}
          options={['', ...options].map((option) => ({
            value: option,
            label: option || t('noOption'),
          }))}
          value={value}
          onSelect={onChangeText}
        />
      )}
    </View>
  );
}

export function CheckboxField({ field, value, onChangeText }: FieldProps): ReactElement {
  return (
    <Card>
      <SwitchRow
        title={field.column.name}
        value={value === CHECKED_TEXT}
        onChange={(isChecked) => onChangeText(isChecked ? CHECKED_TEXT : '')}
      />
    </Card>
  );
}
