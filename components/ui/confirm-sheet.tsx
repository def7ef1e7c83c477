import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  /** The sheet stays open, so that it can show `isLoading` and `error`. */
  readonly onConfirm: () => void;
  readonly isDestructive?: boolean;
  readonly isLoading?: boolean;
  readonly error?: unknown;
  readonly children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text color="textMuted" className="-mt-2 text-center">
        {message}
      </Text>
      {children}
      <ErrorNotice error={error} />
      <View className="gap-1 pt-1">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'filled'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('cancel')}
          variant="text"
          isDisabled={isLoading}
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}
