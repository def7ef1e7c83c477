import type { TextFieldProps } from '@/components/ui/text-field';
import type { NewRowField } from '@/engine/rows/new-row';

export interface FieldProps {
  readonly field: NewRowField;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

/** The props of a field that uses the keyboard. */
export type KeyboardFieldProps = FieldProps & Omit<TextFieldProps, 'label'>;
