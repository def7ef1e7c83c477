import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type KeyboardTypeOptions, Platform, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { DayPicker } from '@/components/ui/day-picker';
import { TextField } from '@/components/ui/text-field';
import { MAX_TEXT_LENGTH } from '@/engine/configuration-limits';
import { formatCalendarDay } from '@/engine/scene/date-format';
import { getLocalDay } from '@/engine/table/calendar-days';
import { getCalendarDay } from '@/engine/table/cell-values';
import { foldAccents } from '@/engine/table/fold-text';
import { type Column, MAX_ROW_COUNT, type Table } from '@/engine/table/table';
import { type DistinctValue, getDistinctValues } from '@/engine/views/column-values';
import { formatNumberInput, type OperandKind } from '@/engine/views/operands';
import { useLocale } from '@/hooks/use-locale';

const MAX_SUGGESTION_COUNT = 6;
/** Typing searches every text value. Numbers and dates cost a formatter call each. */
const CANDIDATE_COUNTS: Record<OperandKind, number> = {
  text: MAX_ROW_COUNT,
  number: 50,
  date: 50,
  dayCount: 0,
};
// The number pads of iOS have no minus sign.
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
const KEYBOARD_TYPES: Record<OperandKind, KeyboardTypeOptions> = {
  text: 'default',
  number: SIGNED_KEYBOARD,
  date: SIGNED_KEYBOARD,
  dayCount: 'number-pad',
};

interface OperandFieldProps {
  readonly table: Table;
  readonly column: Column;
  readonly kind: OperandKind;
  readonly now: Date;
  readonly text: string;
  /** `text` as a rule stores it; null while it is invalid. */
  readonly operand: string | null;
  readonly showsError: boolean;
  readonly onChangeText: (text: string) => void;
}

interface Suggestion {
  readonly label: string;
  /** What a tap enters in the field. */
  readonly text: string;
  readonly searchKey: string;
}

/** The source's text for a number or date follows its own locale, which may differ from `locale`. */
function createSuggestion(
  { value, label }: DistinctValue,
  kind: OperandKind,
  column: Column,
  locale: string,
): Suggestion {
  const day = kind === 'date' ? getCalendarDay(value) : null;
  if (day !== null) {
    return { label: formatCalendarDay(day, 'dayMonthYear', locale), text: day, searchKey: day };
  }
  const isNumber = kind === 'number' && typeof value === 'number';
  const text = isNumber ? formatNumberInput(value, column, locale) : label;
  return { label, text, searchKey: foldAccents(text) };
}

/** A condition's value, with the column's own values as suggestions and a calendar for a date. */
export function OperandField({
  table,
  column,
  kind,
  now,
  text,
  operand,
  showsError,
  onChangeText,
}: OperandFieldProps): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'rules' });
  const { locale } = useLocale();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const today = getLocalDay(now);
  const day = kind === 'date' ? operand : null;

  const candidates = useMemo(() => {
    // A date without a year is not a valid operand.
    const candidateCount = column.isYearless ? 0 : CANDIDATE_COUNTS[kind];
    return getDistinctValues(table, column.name, candidateCount)
      .filter(({ label }) => label.length <= MAX_TEXT_LENGTH)
      .map((value) => createSuggestion(value, kind, column, locale));
  }, [column, kind, locale, table]);
  const searchText = foldAccents(text);
  const firstCandidates = candidates.slice(0, MAX_SUGGESTION_COUNT);
  // After a tap on one of them, the others stay available.
  const suggestions = firstCandidates.some((candidate) => candidate.text === text)
    ? firstCandidates
    : candidates
        .filter(({ searchKey }) => searchKey.includes(searchText))
        .slice(0, MAX_SUGGESTION_COUNT);
  const errorKey = kind === 'text' && text.trim() === '' ? 'empty' : kind;

  function toggleCalendar(): void {
    Keyboard.dismiss();
    setIsCalendarOpen(!isCalendarOpen);
    // The inline calendar reports nothing for a tap on the day that it opens with.
    onChangeText(day ?? today);
  }

  return (
    <View className="gap-1">
      <TextField
        label={t(`operands.${kind}`)}
        value={text}
        onChangeText={onChangeText}
        placeholder={kind === 'date' ? today : undefined}
        hint={day ? formatCalendarDay(day, 'dayMonthYear', locale) : undefined}
        error={
          showsError
            ? t(`invalidOperands.${errorKey}`, { today, length: MAX_TEXT_LENGTH })
            : undefined
        }
        keyboardType={KEYBOARD_TYPES[kind]}
        autoCorrect={false}
        enterKeyHint="done"
      />
      <View className="flex-row flex-wrap gap-x-1.5">
        {kind === 'date' && (
          <Chip
            icon="event"
            label={t('calendar')}
            isSelected={isCalendarOpen}
            onPress={toggleCalendar}
          />
        )}
        {suggestions.map((suggestion, index) => (
          <Chip
            key={index}
            label={suggestion.label}
            isSelected={suggestion.text === text}
            onPress={() => onChangeText(suggestion.text)}
          />
        ))}
      </View>
      {kind === 'date' && isCalendarOpen && (
        <DayPicker
          day={day ?? today}
          onChange={onChangeText}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </View>
  );
}
