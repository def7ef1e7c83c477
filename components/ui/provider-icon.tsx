import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { PROVIDER_COLORS, PROVIDER_NAMES } from '@/constants/providers';
import type { Provider } from '@/engine/configuration';

const PROVIDER_ICONS: Record<Provider, IconName> = {
  gsheets: 'grid-on',
  excel: 'table-chart',
  notion: 'article',
  airtable: 'layers',
};

const RADIUS_RATIO = 0.28;
const GLYPH_RATIO = 0.55;

interface ProviderIconProps {
  readonly provider: Provider;
  readonly size?: number;
}

export function ProviderIcon({ provider, size = 40 }: ProviderIconProps): ReactElement {
  return (
    <View
      role="img"
      aria-label={PROVIDER_NAMES[provider]}
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * RADIUS_RATIO,
        backgroundColor: PROVIDER_COLORS[provider],
      }}
    >
      <Icon name={PROVIDER_ICONS[provider]} size={size * GLYPH_RATIO} color="white" />
    </View>
  );
}
