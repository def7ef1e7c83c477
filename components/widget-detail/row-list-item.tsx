import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import {
  CellCheckbox,
  CellImage,
  RatingStars,
  SpeechButton,
} from '@/components/widget-detail/cell-controls';
import type { FormattedRow } from '@/engine/pipeline/pipeline-result';
import { formatRowTexts } from '@/engine/rows/row-outline';
import { getCheckboxState } from '@/engine/scene/checkbox-state';
import { ensureContrast } from '@/engine/scene/colors';
import { getCell, getDisplayText, getImageUrl, getRating } from '@/engine/table/cell-values';
import { useTheme } from '@/hooks/use-theme';
import type { ViewRows } from '@/hooks/use-view-rows';

interface RowListItemProps {
  readonly rows: ViewRows;
  readonly row: FormattedRow;
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly onOpen: (rowId: string) => void;
}

export const RowListItem = memo(function RowListItem({
  rows,
  row,
  isFirst,
  isLast,
  onOpen,
}: RowListItemProps): ReactElement {
  const { t } = useTranslation('widget-detail');
  const { colors } = useTheme();
  const { view, result, outline, context } = rows;
  const { checkboxSlot, speechSlot, imageColumn, ratingColumn } = outline;
  const { title, subtitle, value } = formatRowTexts(row, outline, view, context);
  const name = title || t('untitledRow');
  const isChecked = Boolean(
    checkboxSlot && getCheckboxState(view, result.slots, row, checkboxSlot, context)?.isChecked,
  );
  const imageUrl = imageColumn ? getImageUrl(getCell(row, imageColumn.name)) : null;
  const rating = ratingColumn ? getRating(getCell(row, ratingColumn.name)) : null;
  const speechColumn = speechSlot ? result.slots[speechSlot]?.column : null;
  const speechText = speechColumn ? getDisplayText(row, speechColumn.name) : '';
  const ruleStyle = row.textColor
    ? { color: ensureContrast(row.textColor, colors.surface) }
    : undefined;
  const isAmount = outline.valueColumn?.type === 'number';

  return (
    <View
      testID="row"
      className={clsx(
        'mx-4 flex-row items-center overflow-hidden border-x border-b border-border bg-surface px-1',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card',
      )}
    >
      {checkboxSlot && (
        <CellCheckbox
          label={name}
          isChecked={isChecked}
          onToggle={() => rows.toggleCell(row.id, checkboxSlot)}
        />
      )}
      <Pressable
        role="button"
        onPress={() => onOpen(row.id)}
        className={clsx(
          'min-h-[54px] flex-1 flex-row items-center gap-3 py-2.5 pr-2.5 active:opacity-60',
          checkboxSlot ? 'pl-0.5' : 'pl-2.5',
        )}
      >
        {imageColumn && (
          <CellImage uri={imageUrl && rows.getImageUri(imageUrl)} className="h-11 w-11" />
        )}
        <View className="flex-1 gap-0.5">
          <Text
            weight={row.isTotal ? 'bold' : 'medium'}
            color={isChecked || title === '' ? 'textMuted' : 'text'}
            numberOfLines={2}
            style={ruleStyle}
          >
            {name}
          </Text>
          {subtitle !== '' && (
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
          {rating !== null && <RatingStars rating={rating} />}
        </View>
        {value !== '' && (
          <Text
            variant={isAmount ? 'body' : 'label'}
            weight={isAmount ? 'semibold' : 'regular'}
            color={isAmount ? 'text' : 'textMuted'}
            numberOfLines={2}
            style={ruleStyle}
            className="max-w-[45%] text-right"
          >
            {value}
          </Text>
        )}
      </Pressable>
      {speechSlot && speechText !== '' && (
        <SpeechButton text={speechText} onPress={() => rows.speakCell(row.id, speechSlot)} />
      )}
    </View>
  );
});
