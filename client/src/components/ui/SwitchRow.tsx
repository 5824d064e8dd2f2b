import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { pressOnSpace } from './spaceKey';
import { Text } from './Text';

type Props = { label: string; hint?: string; value: boolean; onChange: (value: boolean) => void };

/** The whole row is the switch, so that its target is large enough for a thumb. */
export function SwitchRow({ label, hint, value, onChange }: Props): ReactNode {
  const flip = (): void => onChange(!value);
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={flip}
      {...pressOnSpace(flip)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70"
    >
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {hint && (
          <Text variant="small" tone="quiet">
            {hint}
          </Text>
        )}
      </View>
      <View
        className={`w-12 rounded-full border p-1 ${value ? 'items-end border-leaf bg-leaf' : 'border-field-edge bg-tint'}`}
      >
        <View className={`size-5 rounded-full ${value ? 'bg-on-leaf' : 'bg-quiet'}`} />
      </View>
    </Pressable>
  );
}
