import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColor } from '@/config/colors';
import type { ColorName } from '@/config/colors';

/** Feather has no sun behind a cloud, so this one is drawn on its grid, in its line. */
const CLOUD_SUN =
  'M14.5 22H6.5a5 5 0 1 1 4.8-6.5h3.2a3.25 3.25 0 0 1 0 6.5Z' +
  'M10.6 9.2a4.5 4.5 0 1 1 7.6 3.9M15 1v1.5M22 10h1.2M20.3 4.7l1-1M9.7 4.7l-1-1';

export type IconName = keyof typeof Feather.glyphMap | 'cloud-sun';

type Props = { name: IconName; color?: ColorName; size?: number };

/** Decorative: whatever holds it carries the accessible name. */
export function Icon({ name, color = 'quiet', size = 20 }: Props): ReactNode {
  const ink = useColor(color);
  if (name !== 'cloud-sun') return <Feather name={name} size={size} color={ink} aria-hidden />;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path d={CLOUD_SUN} fill="none" stroke={ink} strokeWidth={2} strokeLinecap="round" />
    </Svg>
  );
}
