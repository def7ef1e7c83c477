import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { PreviewBackdrop } from '@/components/ui/preview-backdrop';
import { ProviderIcon } from '@/components/ui/provider-icon';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { InvitePreview } from '@/services/api/invites';

/** A longer name in the large title would push the Join button off a small screen. */
const MAX_LARGE_NAME_LENGTH = 24;

export function InviteCard({ preview }: { readonly preview: InvitePreview }): ReactElement {
  const { t } = useTranslation('sharing');
  // An existing member keeps their own role, so the invite's role is not shown to them.
  const { isMember, role } = preview;
  const nameVariant = preview.projectName.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'largeTitle';
  return (
    <Card>
      <PreviewBackdrop className="items-center py-7">
        <ProviderIcon provider={preview.provider} size={72} />
      </PreviewBackdrop>
      <View className="items-center gap-3 p-5">
        <View className="w-full gap-1">
          <Text color="textMuted" className="text-center">
            {isMember ? t('join.alreadyMember') : t('join.invitedBy', { name: preview.ownerName })}
          </Text>
          <Text role="heading" variant={nameVariant} className="text-center">
            {preview.projectName}
          </Text>
        </View>
        <View className="flex-row flex-wrap justify-center gap-2">
          <Badge
            tone="neutral"
            icon="widgets"
            label={t('join.widgetCount', { count: preview.widgetCount })}
          />
          {!isMember && (
            <Badge icon={role === 'editor' ? 'edit' : 'visibility'} label={t(`roles.${role}`)} />
          )}
        </View>
        {!isMember && (
          <Text color="textMuted" className="text-center">
            {t(`join.access.${role}`)}
          </Text>
        )}
      </View>
    </Card>
  );
}

export function InviteCardSkeleton(): ReactElement {
  return (
    <Card className="p-3.5">
      <Skeleton className="h-[114px]" />
      <View aria-hidden className="items-center gap-4 py-5">
        <Skeleton className="h-4 w-2/5" />
        <Skeleton className="h-8 w-3/5" />
        <Skeleton className="h-7 w-1/2" />
        <Skeleton className="h-4 w-4/5" />
      </View>
    </Card>
  );
}
