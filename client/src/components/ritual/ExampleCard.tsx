import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ExamplePair } from '@/content/examples';
import { useExample } from '@/features/examples/useExample';

type Props = { deck: string; pairs: readonly ExamplePair[] };

export function ExampleCard({ deck, pairs }: Props): ReactNode {
  const { t } = useTranslation();
  const { pair, another } = useExample(deck, pairs);
  // The columns are sized in text units, so large text stacks them.
  return (
    <Card className="gap-0 pb-1">
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        <View className="grow basis-[5.25rem] gap-0.5">
          <Text variant="label">{t('ritual.example.vague')}</Text>
          <Text variant="small" tone="quiet">
            {pair.vague}
          </Text>
        </View>
        <View className="shrink grow-[6] basis-[9rem] gap-0.5 border-l border-edge pl-3">
          <Text variant="label" tone="leaf">
            {t('ritual.example.concrete')}
          </Text>
          <Text variant="small">{pair.concrete}</Text>
        </View>
      </View>
      <Button
        variant="link"
        icon="refresh-cw"
        label={t('ritual.example.another')}
        onPress={another}
        className="self-start"
      />
    </Card>
  );
}
