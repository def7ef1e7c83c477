import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '@/constants/theme';

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const COLOR_CLASSES = {
  text: 'text-text',
  textMuted: 'text-text-muted',
  background: 'text-background',
  primary: 'text-primary',
  onPrimary: 'text-on-primary',
  onPremium: 'text-on-premium',
  danger: 'text-danger',
  success: 'text-success',
  warning: 'text-warning',
} satisfies Partial<Record<ColorToken, string>>;

const VARIANTS = {
  largeTitle: {
    className:
      'text-[27px] leading-[32px] tracking-[-0.8px] min-[360px]:text-[32px] min-[360px]:leading-[38px]',
    weight: 'bold',
  },
  title: { className: 'text-[21px] leading-[27px] tracking-[-0.3px]', weight: 'bold' },
  headline: { className: 'text-[16px] leading-[22px]', weight: 'semibold' },
  body: { className: 'text-[15px] leading-[21px]', weight: 'regular' },
  label: { className: 'text-[14px] leading-[19px]', weight: 'semibold' },
  caption: { className: 'text-[13px] leading-[18px]', weight: 'regular' },
  overline: {
    className: 'text-[12px] uppercase leading-[16px] tracking-[0.8px]',
    weight: 'semibold',
  },
  small: { className: 'text-[11px] leading-[14px]', weight: 'semibold' },
} as const;

const MAX_FONT_SCALE = 2;
const MAX_LARGE_TITLE_FONT_SCALE = 1.3;

type TextColor = keyof typeof COLOR_CLASSES;

export interface TextProps extends NativeTextProps {
  readonly variant?: keyof typeof VARIANTS;
  readonly color?: TextColor;
  readonly weight?: keyof typeof WEIGHT_CLASSES;
  /** React Native's own Text ignores this prop. */
  readonly 'aria-live'?: 'polite';
}

/** Size, colour and weight come from props; `className` is for layout and alignment. */
export function Text({
  variant = 'body',
  color = 'text',
  weight = VARIANTS[variant].weight,
  className,
  'aria-live': liveRegion,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      accessibilityLiveRegion={liveRegion}
      maxFontSizeMultiplier={variant === 'largeTitle' ? MAX_LARGE_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      className={clsx(
        VARIANTS[variant].className,
        WEIGHT_CLASSES[weight],
        COLOR_CLASSES[color],
        className,
      )}
      {...props}
    />
  );
}
