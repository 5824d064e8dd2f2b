import type { ReactNode, Ref } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextProps } from 'react-native';

const VARIANTS = {
  title: 'font-display text-2xl',
  numeral: 'font-display text-3xl',
  heading: 'font-strong text-lg',
  body: 'font-body text-base',
  strong: 'font-strong text-base',
  small: 'font-body text-sm',
  smallStrong: 'font-strong text-sm',
  label: 'font-strong text-xs uppercase tracking-wider',
};

const TONES = {
  text: 'text-text',
  quiet: 'text-quiet',
  leaf: 'text-leaf',
  'on-leaf': 'text-on-leaf',
  alert: 'text-alert',
};

const HEADING_LEVELS: Partial<Record<keyof typeof VARIANTS, number>> = { title: 1, heading: 2 };

/** The display face is wide, and large already: past this a single word overflows a small phone. */
const MAX_DISPLAY_SCALE = 1.4;

export type Tone = keyof typeof TONES;

type Props = TextProps & { variant?: keyof typeof VARIANTS; tone?: Tone; ref?: Ref<NativeText> };

export function Text({ variant = 'body', tone, className = '', ...props }: Props): ReactNode {
  const level = HEADING_LEVELS[variant];
  const color = TONES[tone ?? (variant === 'label' ? 'quiet' : 'text')];
  return (
    <NativeText
      className={`${VARIANTS[variant]} ${color} ${className}`}
      maxFontSizeMultiplier={
        variant === 'title' || variant === 'numeral' ? MAX_DISPLAY_SCALE : undefined
      }
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
    />
  );
}
