import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Icon, type IconName } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import {
  CellCheckbox,
  CellImage,
  RatingStars,
  SpeechButton,
} from '@/components/widget-detail/cell-controls';
import { PROVIDER_NAMES } from '@/constants/providers';
import type { Project } from '@/engine/configuration';
import { MAX_NAME_LENGTH, truncateText } from '@/engine/configuration-limits';
import { type CellLink, findCellLinks } from '@/engine/rows/cell-links';
import { listRowFields, type RowField } from '@/engine/rows/row-fields';
import { formatRowTexts } from '@/engine/rows/row-outline';
import { getCheckboxState } from '@/engine/scene/checkbox-state';
import type { Row } from '@/engine/table/table';
import { useOpenInSource, useOpenUrl } from '@/hooks/use-open-url';
import type { ViewRows } from '@/hooks/use-view-rows';

const LINK_ICONS: Record<CellLink['kind'], IconName> = {
  web: 'open-in-new',
  email: 'mail-outline',
  phone: 'call',
};

interface RowSheetProps {
  readonly project: Project;
  readonly rows: ViewRows;
  readonly rowId: string;
  readonly onClose: () => void;
}

export function RowSheet({ project, rows, rowId, onClose }: RowSheetProps): ReactElement | null {
  const { t } = useTranslation(['widget-detail', 'projects']);
  const openInSource = useOpenInSource(project);
  const { view, table, result, outline, context } = rows;
  // A recurrence replaces the listed row's date. The fields show the date at the source.
  const sourceRow = table.rows.find(({ id }) => id === rowId);
  const listedRow = result.rows.find(({ id }) => id === rowId);
  const isRowMissing = !sourceRow || !listedRow;

  useEffect(() => {
    if (isRowMissing) {
      onClose();
    }
  }, [isRowMissing, onClose]);

  if (isRowMissing) {
    return null;
  }
  const { title } = formatRowTexts(listedRow, outline, view, context);

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={truncateText(title, MAX_NAME_LENGTH) || t('untitledRow')}
    >
      <ListGroup>
        {listRowFields(sourceRow, table.columns, view, context).map((field) => (
          <FieldRow key={field.column.name} rows={rows} row={listedRow} field={field} />
        ))}
      </ListGroup>
      <Button
        label={t('projects:menu.openSource', { provider: PROVIDER_NAMES[project.provider] })}
        icon="open-in-new"
        variant="tonal"
        isLoading={openInSource.isPending}
        onPress={() => openInSource.mutate(rowId)}
      />
    </Sheet>
  );
}

interface FieldRowProps {
  readonly rows: ViewRows;
  readonly row: Row;
  readonly field: RowField;
}

function FieldRow({ rows, row, field }: FieldRowProps): ReactElement {
  const { t } = useTranslation('widget-detail');
  const openUrl = useOpenUrl();
  const { column, text, imageUrl, rating, checkboxSlot, speechSlot } = field;
  const links = imageUrl === null ? findCellLinks(text, column) : [];
  const getLinkLabel = (link: CellLink): string => t(`links.${link.kind}`, { text: link.text });
  const columnLabel = (
    <Text variant="caption" color="textMuted">
      {column.name}
    </Text>
  );

  const wholeCellLink = links.find((link) => link.text === text.trim());
  if (wholeCellLink && !speechSlot) {
    return (
      <Pressable
        role="link"
        aria-label={getLinkLabel(wholeCellLink)}
        onPress={() => openUrl(wholeCellLink.url)}
        className="flex-row items-center gap-3 px-3.5 py-2.5 active:bg-track"
      >
        <View className="flex-1 gap-0.5">
          {columnLabel}
          <Text color="primary" weight="medium" numberOfLines={2}>
            {text}
          </Text>
        </View>
        <Icon name={LINK_ICONS[wholeCellLink.kind]} color="primary" />
      </Pressable>
    );
  }
  return (
    <View className="flex-row items-center pr-1">
      <View className="flex-1 gap-0.5 py-2.5 pl-3.5 pr-2.5">
        {columnLabel}
        {imageUrl !== null && (
          <CellImage uri={rows.getImageUri(imageUrl)} contentFit="contain" className="my-1 h-44" />
        )}
        {rating !== null && <RatingStars rating={rating} />}
        {imageUrl === null && rating === null && (
          <Text
            selectable
            color={text === '' ? 'textMuted' : 'text'}
            weight={text === '' ? 'regular' : 'medium'}
          >
            {text || t('emptyCell')}
          </Text>
        )}
        {links.length > 0 && (
          <View className="flex-row flex-wrap gap-x-1.5">
            {links.map((link, index) => (
              <Chip
                key={index}
                role="link"
                aria-label={getLinkLabel(link)}
                icon={LINK_ICONS[link.kind]}
                label={link.text}
                onPress={() => openUrl(link.url)}
              />
            ))}
          </View>
        )}
      </View>
      {speechSlot && text !== '' && (
        <SpeechButton text={text} onPress={() => rows.speakCell(row.id, speechSlot)} />
      )}
      {checkboxSlot && (
        <CellCheckbox
          label={column.name}
          isChecked={Boolean(
            getCheckboxState(rows.view, rows.result.slots, row, checkboxSlot, rows.context)
              ?.isChecked,
          )}
          onToggle={() => rows.toggleCell(row.id, checkboxSlot)}
        />
      )}
    </View>
  );
}
