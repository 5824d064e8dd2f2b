import { isBlank } from '@morning/core/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

type Props = { label: string; text: string; note?: string; children?: ReactNode };

/** One saved answer, exactly as it was typed. */
export function Passage({ label, text, note, children }: Props): ReactNode {
  if (isBlank(text) && !note) return null;
  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1 gap-0.5">
        <Text variant="label">{label}</Text>
        <Text selectable>{text}</Text>
        {note && (
          <Text variant="small" tone="quiet">
            {note}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
