import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { useColor } from '@/config/colors';
import type { ColorName } from '@/config/colors';

export type IconName = keyof typeof Feather.glyphMap;

type Props = { name: IconName; color?: ColorName; size?: number };

/** Decorative: whatever holds it carries the accessible name. */
export function Icon({ name, color = 'quiet', size = 20 }: Props): ReactNode {
  return <Feather name={name} size={size} color={useColor(color)} aria-hidden />;
}
