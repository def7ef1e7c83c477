import { type ReactElement, useState } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { OptionSheet, type SheetOption } from '@/components/ui/option-sheet';

interface OptionRowProps<Value> {
  readonly title: string;
  readonly options: readonly SheetOption<Value>[];
  readonly value: Value;
  readonly onSelect: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet with the others. */
export function OptionRow<Value extends string | null>(props: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = props.options.find(({ value }) => value === props.value)?.label;
  return (
    <>
      <ListRow title={props.title} value={label} onPress={() => setIsOpen(true)} />
      <OptionSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
