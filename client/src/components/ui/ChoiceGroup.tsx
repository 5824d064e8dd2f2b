import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { pressOnSpace } from './spaceKey';
import { Text } from './Text';

const LAYOUTS = {
  chips: '',
  row: 'grow',
  pair: 'grow basis-26 web:min-w-fit',
  grid: 'grow basis-[8.5rem] native:basis-[fontScale(136)]',
};

export type Choice<Value> = { value: Value; label: string; icon?: IconName };

type Props<Value> = {
  label: string;
  choices: Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Makes the choice optional: pressing the chosen one calls this. */
  onClear?: () => void;
  layout?: keyof typeof LAYOUTS;
};

export function ChoiceGroup<Value>({
  label,
  choices,
  value,
  onChange,
  onClear,
  layout = 'chips',
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="max-w-full flex-row flex-wrap gap-2">
      {choices.map((choice) => {
        const chosen = choice.value === value;
        const tone = chosen ? 'on-leaf' : 'text';
        const press = (): void => (chosen ? onClear?.() : onChange(choice.value));
        return (
          <Pressable
            key={choice.label}
            role="radio"
            aria-label={choice.label}
            aria-checked={chosen}
            onPress={press}
            {...pressOnSpace(press)}
            className={`min-h-11 max-w-full min-w-12 flex-row items-center justify-center gap-1.5 rounded-control border px-2.5 py-1 ${
              chosen
                ? 'border-leaf bg-leaf active:opacity-80'
                : 'border-field-edge bg-card active:bg-tint'
            } ${LAYOUTS[layout]}`}
          >
            {choice.icon && <Icon name={choice.icon} color={tone} size={18} />}
            <Text variant="smallStrong" tone={tone} className="shrink text-center">
              {choice.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
