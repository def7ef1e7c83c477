import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ColorSheet } from '@/components/editor/color-sheet';
import { ColorSwatch } from '@/components/editor/color-swatch';
import { ConditionForm, type ConditionFormProps } from '@/components/editor/condition-form';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { FormatRule } from '@/engine/configuration';
import { RULE_COLORS } from '@/engine/templates/rule-colors';
import { useTheme } from '@/hooks/use-theme';

/** The widget adjusts a rule's colour to its background, so one set serves light and dark. */
const TEXT_COLORS = [
  { name: 'red', color: RULE_COLORS.red },
  { name: 'orange', color: '#B85C00' },
  { name: 'green', color: '#1B7548' },
  { name: 'blue', color: '#155E9C' },
  { name: 'purple', color: '#6F4FC9' },
  { name: 'gray', color: '#6B747A' },
] as const;

export function FormatForm({
  rule,
  selection,
  onSubmit,
}: ConditionFormProps<FormatRule>): ReactElement {
  const { t } = useTranslation('editor');
  const { colors } = useTheme();
  const [textColor, setTextColor] = useState(rule.textColor);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isCustom = !TEXT_COLORS.some(({ color }) => color === textColor);

  return (
    <ConditionForm
      rule={rule}
      selection={selection}
      onSubmit={(condition) => onSubmit({ ...condition, textColor })}
    >
      <View className="gap-1.5">
        <Text variant="label" className="px-1">
          {t('formats.color')}
        </Text>
        {/* Seven 44-point swatches fit a 320-point window only by using the sheet's padding. */}
        <View
          role="radiogroup"
          aria-label={t('formats.color')}
          className="-mx-3.5 flex-row justify-evenly"
        >
          {TEXT_COLORS.map(({ name, color }) => (
            <ColorSwatch
              key={name}
              label={t(`formats.colors.${name}`)}
              color={color}
              isSelected={color === textColor}
              onPress={() => setTextColor(color)}
            />
          ))}
          <ColorSwatch
            label={t('style.customColor')}
            color={isCustom ? textColor : colors.surface}
            isSelected={isCustom}
            onPress={() => setIsPickerOpen(true)}
          >
            {!isCustom && <Icon name="colorize" size={18} />}
          </ColorSwatch>
        </View>
        <ColorSheet
          isOpen={isPickerOpen}
          onClose={() => setIsPickerOpen(false)}
          title={t('style.customColor')}
          color={textColor}
          onChange={setTextColor}
        />
      </View>
    </ConditionForm>
  );
}
