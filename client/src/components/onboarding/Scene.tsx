import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColor } from '@/config/colors';

const SKY = 'M40 150a120 120 0 0 1 240 0';
const HORIZON = 'M16 150h288';

/** Each scene is a filled shape and some strokes, under one sky. */
const SCENES = {
  morning: {
    shape: 'M114 150a46 46 0 0 1 92 0Z',
    lines:
      'M160 86V66M128 95l-10-18M192 95l10-18M105 118l-18-10M215 118l18-10M124 166h72M144 181h32',
  },
  evening: {
    shape: 'M156 62a36 36 0 1 0 40 42a30 30 0 0 1-40-42Z',
    lines: 'M200 64v12M194 70h12M96 104v8M92 108h8M228 112v8M224 116h8M136 166h48M152 181h16',
  },
  private: {
    shape: 'M164 84c14-11 34-13 54-9v60c-20-4-40-2-54 7Z',
    lines: 'M156 84c-14-10-33-12-53-8v58c20-4 39-2 53 7ZM116 95q14-1 27 5M116 111q14-1 27 5',
  },
  reminders: {
    shape: 'M160 66c-19 0-29 14-29 31 0 17-4 22-9 28h76c-5-6-9-11-9-28 0-17-10-31-29-31Z',
    lines: 'M152 134q8 7 16 0M112 96q0-17 11-28M208 96q0-17-11-28',
  },
};

/** Below this height the drawing would be a smudge. */
const MIN_HEIGHT = 96;

type Props = { name: keyof typeof SCENES };

/** A drawing that takes only the room left over, so that it never pushes the words away. */
export function Scene({ name }: Props): ReactNode {
  const [height, setHeight] = useState(0);
  const leaf = useColor('leaf');
  const faint = useColor('field-edge');
  const stroke = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <View
      aria-hidden
      className="grow"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {height >= MIN_HEIGHT && (
        <View className="absolute inset-0">
          <Svg width="100%" height="100%" viewBox="0 10 320 190">
            <Path d={SKY} {...stroke} stroke={faint} strokeWidth={2} strokeDasharray="0.1 9" />
            <Path d={HORIZON} {...stroke} stroke={faint} />
            <Path d={SCENES[name].shape} fill={leaf} />
            <Path d={SCENES[name].lines} {...stroke} stroke={leaf} strokeWidth={3} />
          </Svg>
        </View>
      )}
    </View>
  );
}
