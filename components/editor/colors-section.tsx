import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ColorSheet } from '@/components/editor/color-sheet';
import { ColorDot, ColorSwatch } from '@/components/editor/color-swatch';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { COLOR_PRESETS, getContrast, resolveColors } from '@/engine/scene/colors';
import { useEditorActions, useEditorView } from '@/hooks/use-editor';
import { useTheme } from '@/hooks/use-theme';

const PRESET_NAMES = [
  'white',
  'black',
  'teal',
  'yellow',
  'orange',
  'pink',
  'green',
  'blue',
] as const;
/** WCAG's minimum for large text, below which no text on the widget is readable. */
const MIN_READABLE_CONTRAST = 3;

interface ColorRowProps {
  readonly property: 'bgColor' | 'fontColor' | 'accentColor';
  /** The colour that the widget draws, also when `property` is automatic. */
  readonly color: string;
}

function ColorRow({ property, color }: ColorRowProps): ReactElement {
  const { t } = useTranslation('editor');
  const { style } = useEditorView();
  const { updateStyle } = useEditorActions();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`style.colors.${property}`);
  return (
    <>
      <ListRow
        title={title}
        value={style[property] ?? t('automatic')}
        trailing={<ColorDot color={color} />}
        onPress={() => setIsOpen(true)}
      />
      <ColorSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        hasClearBackdrop
        color={style[property] ?? color}
        onChange={(value) => updateStyle({ [property]: value })}
        onReset={() => updateStyle({ [property]: null })}
      />
    </>
  );
}

/** A preset sets only the background: `resolveColors` then gives it its own text and accent. */
function PresetSwatches(): ReactElement {
  const { t } = useTranslation('editor');
  const { colors } = useTheme();
  const { style } = useEditorView();
  const { updateStyle } = useEditorActions();
  const selectPreset = (bgColor: string | null): void =>
    updateStyle({ bgColor, fontColor: null, accentColor: null });

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <View
        role="radiogroup"
        aria-label={t('style.sections.colors')}
        className="flex-row px-2.5 py-3"
      >
        <ColorSwatch
          label={t('automatic')}
          color={colors.track}
          isSelected={style.bgColor === null}
          onPress={() => selectPreset(null)}
        >
          <Icon name="contrast" size={20} color="text" />
        </ColorSwatch>
        {PRESET_NAMES.map((name) => {
          const { background, text } = COLOR_PRESETS[name];
          return (
            <ColorSwatch
              key={name}
              label={t(`style.presets.${name}`)}
              color={background}
              isSelected={style.bgColor?.toUpperCase() === background}
              onPress={() => selectPreset(background)}
            >
              <Text
                variant="caption"
                weight="bold"
                allowFontScaling={false}
                style={{ color: text }}
              >
                {t('style.sample')}
              </Text>
            </ColorSwatch>
          );
        })}
      </View>
    </ScrollView>
  );
}

export function ColorsSection(): ReactElement {
  const { t } = useTranslation('editor');
  const { colorScheme } = useTheme();
  const { background, text, accent } = resolveColors(useEditorView().style, colorScheme);
  return (
    <>
      <ListGroup>
        <PresetSwatches />
        <ColorRow property="bgColor" color={background} />
        <ColorRow property="fontColor" color={text} />
        <ColorRow property="accentColor" color={accent} />
      </ListGroup>
      {getContrast(text, background) < MIN_READABLE_CONTRAST && (
        <Notice tone="warning" message={t('style.lowContrast')} className="mt-3" />
      )}
    </>
  );
}
