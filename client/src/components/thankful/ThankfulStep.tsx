import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StepProps } from '@/components/ritual/stepProps';
import { useLenses } from '@/features/thankful/useLenses';
import { LensExample } from './LensExample';
import { ThankYouField } from './ThankYouField';

const FIELDS = [0, 1, 2] as const;

export function ThankfulStep({ date, form, onNext }: StepProps): ReactNode {
  const { lenses, swap } = useLenses(date);
  const [current, setCurrent] = useState(0);

  function moveOn(from: number): void {
    const next = FIELDS[from + 1];
    if (next === undefined) onNext();
    else form.setFocus(`thankYous.${next}.text`);
  }

  // The fields never wait for the lenses: Finish may need to focus one at once.
  return (
    <View className="gap-1">
      <LensExample lens={lenses && (lenses[current] ?? null)} />
      {FIELDS.map((index) => (
        <ThankYouField
          key={index}
          form={form}
          index={index}
          lens={lenses && (lenses[index] ?? null)}
          current={index === current}
          onEnter={() => setCurrent(index)}
          onSwap={() => {
            swap(index);
            setCurrent(index);
          }}
          onNext={() => moveOn(index)}
        />
      ))}
    </View>
  );
}
