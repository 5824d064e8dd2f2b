import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColor } from '@/config/colors';

const FLAME =
  'M12.6 1.5c.5 3.3 2.2 5 3.9 6.9C18.2 10.3 19.5 12.3 19.5 15a7.5 7.5 0 0 1-15 0c0-2.3 1-4.2 2.6-5.7.3 1.2.9 2 1.8 2.5C8.5 7.7 9.7 4 12.6 1.5Z' +
  'M12 13.2c-1.6 1.5-2.7 2.8-2.7 4.3a2.7 2.7 0 0 0 5.4 0c0-1.5-1.1-2.8-2.7-4.3Z';

type Props = { size: number };

export function Ember({ size }: Props): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path d={FLAME} fill={useColor('ember')} fillRule="evenodd" />
    </Svg>
  );
}
