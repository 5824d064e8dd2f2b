import type { CSSProperties, ReactNode } from 'react';
import type { SliderProps } from './Slider.types';

/** The community slider's web build takes no keyboard. The look is in public/index.html. */
export function Slider({ label, valueText, min, max, value, onChange }: SliderProps): ReactNode {
  const look = {
    '--filled': `${value === null ? 0 : (100 * (value - min)) / (max - min)}%`,
    '--thumb': value === null ? 'var(--color-field-edge)' : 'var(--color-leaf)',
  };
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      min={min}
      max={max}
      value={value ?? (min + max) / 2}
      onChange={({ currentTarget }) => onChange(currentTarget.valueAsNumber)}
      // Touching the unset thumb without moving it is a choice too.
      onClick={({ currentTarget }) => onChange(currentTarget.valueAsNumber)}
      style={look as CSSProperties}
    />
  );
}
