import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { COLORS } from '@/constants/theme';
import { getInviteLink } from '@/engine/links';
import { formatCalendarDay } from '@/engine/scene/date-format';
import { getLocalDay } from '@/engine/table/calendar-days';
import { useLocale } from '@/hooks/use-locale';
import type { Invite } from '@/services/api/invites';

const MAX_TILE_SIZE = 236;
const MAX_WINDOW_HEIGHT_RATIO = 0.3;
/** The standard's margin of 4 modules, for the 29 modules of an invite link. */
const QUIET_ZONE_RATIO = 4 / 29;
const NO_BREAK_SPACE = '\u00A0';

interface InviteQrCodeProps {
  readonly invite: Invite | null;
  readonly isLoading: boolean;
}

/** Keeps its height without an invite, so the sheet does not move while a code loads. */
export function InviteQrCode({ invite, isLoading }: InviteQrCodeProps): ReactElement {
  const { t } = useTranslation('sharing', { keyPrefix: 'share' });
  const { locale } = useLocale();
  const windowHeight = useWindowDimensions().height;
  const tileSize = Math.min(MAX_TILE_SIZE, Math.round(windowHeight * MAX_WINDOW_HEIGHT_RATIO));
  const expiryDate =
    invite && formatCalendarDay(getLocalDay(new Date(invite.expiresAt)), 'longDayMonth', locale);
  const placeholder = isLoading ? <Spinner /> : <Icon name="qr-code" size={48} />;

  return (
    <View className="items-center gap-3">
      <View className="overflow-hidden rounded-widget border border-border bg-surface">
        <View className="items-center justify-center" style={{ width: tileSize, height: tileSize }}>
          {invite ? (
            <View accessible role="img" aria-label={t('qrCode')}>
              {/* Many scanners cannot read an inverted code, so dark mode keeps these colours. */}
              <QRCode
                value={getInviteLink(invite.code)}
                size={tileSize}
                quietZone={tileSize * QUIET_ZONE_RATIO}
                color={COLORS.light.text}
                backgroundColor={COLORS.light.surface}
              />
            </View>
          ) : (
            placeholder
          )}
        </View>
      </View>
      <Text variant="caption" color="textMuted" className="min-h-[18px] text-center">
        {isLoading && t('preparing')}
        {expiryDate !== null && t('expiry', { date: expiryDate.replaceAll(' ', NO_BREAK_SPACE) })}
      </Text>
    </View>
  );
}
