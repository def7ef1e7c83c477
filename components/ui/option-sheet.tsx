import type { ReactElement, ReactNode } from 'react';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { Sheet, type SheetProps } from '@/components/ui/sheet';

export interface SheetOption<Value> extends Pick<
  ListRowProps,
  'subtitle' | 'icon' | 'leading' | 'trailing' | 'variant' | 'isDisabled'
> {
  readonly value: Value;
  readonly label: string;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  readonly options: readonly SheetOption<Value>[];
  /** The checked option. Omit it for a menu of actions. */
  readonly value?: Value | null;
  /** Called after `onClose`, so it can open another sheet. */
  readonly onSelect: (value: Value) => void;
  /** Shown below the options. */
  readonly children?: ReactNode;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const isMenu = value === undefined;

  function selectOption(option: SheetOption<Value>): void {
    playSelectionHaptic();
    sheetProps.onClose();
    onSelect(option.value);
  }

  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map((option) => {
          const { value: optionValue, label, trailing, ...rowProps } = option;
          const isChecked = optionValue === value;
          return (
            <ListRow
              key={JSON.stringify(optionValue)}
              {...rowProps}
              role={isMenu ? 'button' : 'radio'}
              aria-checked={isMenu ? undefined : isChecked}
              title={label}
              hasChevron={false}
              trailing={
                <>
                  {trailing}
                  {isChecked && <Icon name="check" color="primary" />}
                </>
              }
              onPress={() => selectOption(option)}
            />
          );
        })}
      </ListGroup>
      {children}
    </Sheet>
  );
}
