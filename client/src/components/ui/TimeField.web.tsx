import { useState } from 'react';
import type { ReactNode } from 'react';
import type { TimeFieldProps } from './TimeField.types';

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactNode {
  // A half-typed time reads as empty, and a saved one may come back late.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <input
      type="time"
      aria-label={label}
      value={typed ?? value}
      onBlur={() => setTyped(null)}
      onChange={({ target }) => {
        setTyped(target.value);
        if (target.value) onChange(target.value);
      }}
      className="min-h-12 max-w-full rounded-control border border-field-edge bg-card px-3 font-strong text-base text-text"
    />
  );
}
