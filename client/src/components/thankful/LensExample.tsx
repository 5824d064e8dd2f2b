import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ExamplePair } from '@/content/examples';
import type { Lens } from '@/content/lenses';
import { THANKFUL_EXAMPLES } from '@/content/thankfulExamples';
import { useExample } from '@/features/examples/useExample';

const EVERY_PAIR = Object.values(THANKFUL_EXAMPLES).flat();

/** Several, because the longest text is not the one that takes most lines at every width. */
function longest(side: keyof ExamplePair): string[] {
  return EVERY_PAIR.map((pair) => pair[side])
    .sort((a, b) => b.length - a.length)
    .slice(0, 8);
}

const SIDES = {
  vague: { box: 'grow basis-[5.25rem]', label: 'quiet', tone: 'quiet', room: longest('vague') },
  concrete: {
    box: 'shrink grow-[6] basis-[9rem] border-l border-edge pl-3',
    label: 'leaf',
    tone: 'text',
    room: longest('concrete'),
  },
} as const;

type SideProps = { side: keyof ExamplePair; pair?: ExamplePair };

/** Unseen copies of the longest examples lie under the text, and hold the height steady. */
function Side({ side, pair }: SideProps): ReactNode {
  const { t } = useTranslation();
  const { box, label, tone, room } = SIDES[side];
  return (
    <View className={`gap-0.5 ${box}`}>
      <Text variant="label" tone={label}>
        {t(`ritual.example.${side}`)}
      </Text>
      <View className="flex-row">
        {room.map((text) => (
          <Text
            key={text}
            aria-hidden
            variant="small"
            className="mr-[-100%] w-full opacity-0 web:invisible"
          >
            {text}
          </Text>
        ))}
        <Text variant="small" tone={tone} className="w-full" testID={`example-${side}`}>
          {pair?.[side]}
        </Text>
      </View>
    </View>
  );
}

type FrameProps = { pair?: ExamplePair; another?: () => void };

function Frame({ pair, another = () => {} }: FrameProps): ReactNode {
  const { t } = useTranslation();
  const label = t('ritual.example.another');
  return (
    <Card className="items-start gap-0 pb-1">
      <View className="w-full flex-row flex-wrap gap-x-3 gap-y-2">
        <Side side="vague" pair={pair} />
        <Side side="concrete" pair={pair} />
      </View>
      <Button variant="link" icon="refresh-cw" label={label} onPress={another} />
    </Card>
  );
}

function Dealt({ lens }: { lens: Lens | null }): ReactNode {
  const pairs = lens ? THANKFUL_EXAMPLES[lens] : EVERY_PAIR;
  return <Frame {...useExample(`thankful/${lens ?? 'all'}`, pairs)} />;
}

/** `lens` is null when lenses are off. Nothing is dealt while it is undefined. */
type Props = { lens: Lens | null | undefined };

/** The pair changes with the field in focus, so this card keeps one height for them all. */
export function LensExample({ lens }: Props): ReactNode {
  return lens === undefined ? <Frame /> : <Dealt lens={lens} />;
}
