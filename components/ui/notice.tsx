import { clsx } from 'clsx';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useErrorMessage } from '@/hooks/use-error-message';

const TONES = {
  info: { className: 'bg-primary-container', color: 'primary', icon: 'info-outline' },
  warning: { className: 'bg-warning-container', color: 'warning', icon: 'warning-amber' },
  danger: { className: 'bg-danger-container', color: 'danger', icon: 'error-outline' },
} as const;

interface NoticeProps {
  readonly message: string;
  readonly title?: string;
  readonly tone?: keyof typeof TONES;
  readonly icon?: IconName;
  /** The first is the main action. */
  readonly actions?: readonly Pick<ButtonProps, 'label' | 'onPress' | 'isLoading'>[];
  /** Has screen readers read `message` when it appears, as the result of an action. */
  readonly shouldAnnounce?: boolean;
  readonly className?: string;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = TONES[tone].icon,
  actions = [],
  shouldAnnounce = false,
  className,
}: NoticeProps): ReactElement {
  useEffect(() => {
    if (shouldAnnounce) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, shouldAnnounce]);

  return (
    <View className={clsx('flex-row gap-2.5 rounded-button p-3', TONES[tone].className, className)}>
      <Icon name={icon} size={20} color={TONES[tone].color} />
      <View className="flex-1 gap-0.5">
        {Boolean(title) && <Text variant="label">{title}</Text>}
        <Text role={tone === 'danger' ? 'alert' : undefined} variant="label" weight="regular">
          {message}
        </Text>
        {actions.length > 0 && (
          <View className="-mb-1 flex-row flex-wrap gap-x-1 pt-1">
            {actions.map((action, index) => (
              <Button
                key={action.label}
                {...action}
                size="pill"
                variant={index === 0 ? 'filled' : 'text'}
                className="max-w-full"
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

interface ErrorNoticeProps {
  readonly error: unknown;
  readonly onRetry?: () => void;
  readonly title?: string;
  readonly className?: string;
}

/** Shows and announces the message for `error`. Renders nothing when `error` is null. */
export function ErrorNotice({
  error,
  onRetry,
  ...noticeProps
}: ErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const message = error ? getErrorMessage(error) : null;
  const actions = onRetry && [{ label: t('retry'), onPress: onRetry }];
  return message ? (
    <Notice tone="danger" message={message} actions={actions} shouldAnnounce {...noticeProps} />
  ) : null;
}
