import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ExamplePair } from '@/content/examples';

// The columns are sized in text units, so large text stacks them.
const SIDES = {
  vague: {
    box: 'grow basis-[5.25rem] native:basis-[fontScale(84)]',
    label: 'quiet',
    tone: 'quiet',
  },
  concrete: {
    box: 'shrink grow-[6] basis-[9rem] native:basis-[fontScale(144)] border-l border-edge pl-3',
    label: 'leaf',
    tone: 'text',
  },
} as const;

type Props = {
  pair?: ExamplePair;
  another?: () => void;
  /** Texts to leave room for. Unseen copies lie under the pair, and hold the height steady. */
  room?: Record<keyof ExamplePair, string[]>;
};

export function ExampleFrame({ pair, another = () => {}, room }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="items-start gap-0 pb-1">
      <View className="w-full flex-row flex-wrap gap-x-3 gap-y-2">
        {(['vague', 'concrete'] as const).map((side) => (
          <View key={side} className={`gap-0.5 ${SIDES[side].box}`}>
            <Text variant="label" tone={SIDES[side].label}>
              {t(`ritual.example.${side}`)}
            </Text>
            <View className="flex-row">
              {room?.[side].map((text) => (
                <Text
                  key={text}
                  aria-hidden
                  variant="small"
                  className="mr-[-100%] w-full opacity-0 web:invisible"
                >
                  {text}
                </Text>
              ))}
              <Text
                variant="small"
                tone={SIDES[side].tone}
                className="w-full"
                testID={`example-${side}`}
              >
                {pair?.[side]}
              </Text>
            </View>
          </View>
        ))}
      </View>
      <Button
        variant="link"
        icon="refresh-cw"
        label={t('ritual.example.another')}
        onPress={another}
      />
    </Card>
  );
}
