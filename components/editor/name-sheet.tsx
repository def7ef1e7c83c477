import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InputSheet } from '@/components/ui/input-sheet';
import type { SheetProps } from '@/components/ui/sheet';

interface NameSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  readonly name: string;
  readonly maxLength: number;
  readonly onSubmit: (name: string) => void;
}

export function NameSheet({ name, maxLength, ...sheetProps }: NameSheetProps): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'name' });

  function findError(text: string): string | undefined {
    if (text === '') {
      return t('required');
    }
    return Array.from(text).length > maxLength ? t('tooLong', { length: maxLength }) : undefined;
  }

  return <InputSheet {...sheetProps} label={t('label')} initialText={name} findError={findError} />;
}
