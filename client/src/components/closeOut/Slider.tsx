import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useColor } from '@/config/colors';
import type { SliderProps } from './Slider.types';

export function Slider({ label, valueText, min, max, value, onChange }: SliderProps): ReactNode {
  const edge = useColor('edge');
  const filled = useColor(value === null ? 'edge' : 'leaf');
  const thumb = useColor(value === null ? 'field-edge' : 'leaf');
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      value={value ?? (min + max) / 2}
      onValueChange={onChange}
      // Touching the unset thumb without moving it is a choice too.
      onSlidingComplete={onChange}
      minimumTrackTintColor={filled}
      maximumTrackTintColor={edge}
      thumbTintColor={thumb}
      style={{ height: 44 }}
    />
  );
}
