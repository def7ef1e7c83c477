import { FONT_NAMES } from '../constants/fonts';

const FONT_PACKAGES: Record<string, string> = {
  Inter: 'inter',
  Nunito: 'nunito',
  Lora: 'lora',
  JetBrainsMono: 'jetbrains-mono',
};

/** The widget fonts, relative to the project root. */
export const FONT_FILES = Object.values(FONT_NAMES)
  .flatMap((namesByWeight) => Object.values(namesByWeight))
  .map((fontName) => {
    const [family, weight] = fontName.split('_');
    return `./node_modules/@expo-google-fonts/${FONT_PACKAGES[family]}/${weight}/${fontName}.ttf` as const;
  });
