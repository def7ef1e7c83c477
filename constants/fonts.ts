import type { FontFamily } from '@/engine/configuration';
import type { FontWeight } from '@/engine/scene/scene';

/** File names of the bundled fonts. Each weight is its own family, as Android requires. */
export const FONT_NAMES: Record<FontFamily, Record<FontWeight, string>> = {
  inter: { regular: 'Inter_400Regular', medium: 'Inter_500Medium', bold: 'Inter_700Bold' },
  nunito: { regular: 'Nunito_400Regular', medium: 'Nunito_600SemiBold', bold: 'Nunito_700Bold' },
  lora: { regular: 'Lora_400Regular', medium: 'Lora_500Medium', bold: 'Lora_700Bold' },
  jetBrainsMono: {
    regular: 'JetBrainsMono_400Regular',
    medium: 'JetBrainsMono_500Medium',
    bold: 'JetBrainsMono_700Bold',
  },
};
