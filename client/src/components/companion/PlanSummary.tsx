import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { PlanWords } from '@/features/credits/describePlan';

type Props = { words: PlanWords; action?: ReactNode };

export function PlanSummary({ words: { title, detail, note }, action }: Props): ReactNode {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <View
          role="status"
          aria-live="polite"
          className="shrink grow basis-[8rem] native:basis-[fontScale(128)]"
        >
          <Text variant="smallStrong">{title}</Text>
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        </View>
        {action}
      </View>
      {note && (
        <Text variant="small" tone="quiet">
          {note}
        </Text>
      )}
    </View>
  );
}
