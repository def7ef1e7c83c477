import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';

import { Button } from '@/components/ui/button';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useIsKeyboardOpen } from '@/hooks/use-is-keyboard-open';

const HEX_PATTERN = /^#?([\da-f]{6})$/i;
const THUMB_SIZE = 30;
/** The shade panel's share of the window's height. More would cover a small phone's preview. */
const PANEL_HEIGHT_SHARE = 0.15;

interface ColorFormProps {
  readonly color: string;
  readonly onChange: (color: string) => void;
  /** Adds an "Automatic" button. */
  readonly onReset?: () => void;
  readonly onClose: () => void;
}

function parseHexColor(text: string): string | null {
  const digits = HEX_PATTERN.exec(text.trim())?.[1];
  return digits ? `#${digits.toUpperCase()}` : null;
}

/** Applies each change at once. */
export function ColorSheet({
  isOpen,
  title,
  hasClearBackdrop,
  ...formProps
}: ColorFormProps & Pick<SheetProps, 'isOpen' | 'title' | 'hasClearBackdrop'>): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={formProps.onClose}
      title={title}
      hasClearBackdrop={hasClearBackdrop}
      hasDraggableContent
    >
      <ColorForm {...formProps} />
    </Sheet>
  );
}

function ColorForm({ color, onChange, onReset, onClose }: ColorFormProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const isKeyboardOpen = useIsKeyboardOpen();
  const panelHeight = Math.round(useWindowDimensions().height * PANEL_HEIGHT_SHARE);
  const [hexText, setHexText] = useState(color);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isValid = parseHexColor(hexText) !== null;

  function changeHexText(text: string): void {
    setHexText(text);
    const parsedColor = parseHexColor(text);
    if (parsedColor !== null) {
      onChange(parsedColor);
    }
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (isValid) {
      onClose();
    }
  }

  return (
    <>
      {/* On a small phone the picker would push the field behind the keyboard. */}
      {!isKeyboardOpen && (
        <ColorPicker
          value={color}
          onCompleteJS={({ hex }) => changeHexText(hex.toUpperCase())}
          thumbSize={THUMB_SIZE}
          sliderThickness={THUMB_SIZE}
          boundedThumb
          style={styles.picker}
        >
          <Panel1
            accessibilityLabel={t('style.shade')}
            style={[styles.panel, { height: panelHeight }]}
          />
          <HueSlider accessibilityLabel={t('style.hue')} style={styles.slider} />
        </ColorPicker>
      )}
      <TextField
        label={t('style.hex')}
        value={hexText}
        onChangeText={changeHexText}
        error={isSubmitted && !isValid ? t('style.hexInvalid') : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <View className="flex-row flex-wrap gap-3">
        {onReset && (
          <Button
            label={t('automatic')}
            variant="tonal"
            className="grow"
            onPress={() => {
              onClose();
              onReset();
            }}
          />
        )}
        <Button label={t('common:done')} className="min-w-[45%] grow" onPress={submitForm} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 14 },
  panel: { borderRadius: 14 },
  slider: { borderRadius: THUMB_SIZE / 2 },
});
