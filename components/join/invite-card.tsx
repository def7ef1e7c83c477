import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { PreviewBackdrop } from '@/components/ui/preview-backdrop';
import { ProviderIcon } from '@/components/ui/provider-icon';
import { Text } from '@/components/ui/text';
import type { InvitePreview } from '@/services/api/invites';

export function InviteCard({ preview }: { readonly preview: InvitePreview }): ReactElement {
  const { t } = useTranslation('sharing');
  // An existing member keeps their own role, so the invite's role is not shown to them.
  const { isMember, role } = preview;
  return (
    <Card>
      <PreviewBackdrop className="items-center py-9">
        <ProviderIcon provider={preview.provider} size={72} />
      </PreviewBackdrop>
      <View className="items-center gap-3 p-5">
        <View className="w-full gap-1">
          <Text color="textMuted" className="text-center">
            {isMember ? t('join.alreadyMember') : t('join.invitedBy', { name: preview.ownerName })}
          </Text>
          <Text role="heading" variant="largeTitle" className="text-center">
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
