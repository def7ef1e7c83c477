import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet, type SheetProps } from '@/components/ui/sheet';

interface MultiSelectSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  readonly options: readonly string[];
  readonly selectedOptions: readonly string[];
  readonly onToggle: (option: string) => void;
}

/** Applies each toggle at once and stays open. */
export function MultiSelectSheet({
  options,
  selectedOptions,
  onToggle,
  ...sheetProps
}: MultiSelectSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map((option) => {
          const isChecked = selectedOptions.includes(option);
          return (
            <ListRow
              key={option}
              role="checkbox"
              aria-checked={isChecked}
              title={option}
              hasChevron={false}
              trailing={
                isChecked ? (
                  <Icon name="check-box" color="primary" />
                ) : (
                  <Icon name="check-box-outline-blank" />
                )
              }
              onPress={() => {
                playSelectionHaptic();
                onToggle(option);
              }}
            />
          );
        })}
      </ListGroup>
      <Button label={t('done')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
