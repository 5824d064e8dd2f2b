import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

const LINE_SHAPES = { average: 'h-0.5 w-4', median: 'h-3.5 w-0.5' };

type Props = {
  /** The sentences that a screen reader hears in place of the picture. */
  description: string[];
  dotLabel: string;
  line: keyof typeof LINE_SHAPES;
  children: ReactNode;
};

export function ChartFigure({ description, dotLabel, line, children }: Props): ReactNode {
  const { t } = useTranslation();
  const legend = [
    { label: dotLabel, shape: 'size-2 bg-leaf opacity-70' },
    { label: t(`patterns.chart.${line}`), shape: `${LINE_SHAPES[line]} bg-text` },
  ];

  return (
    <View accessible role="img" aria-label={description.join(' ')}>
      <View aria-hidden className="gap-2">
        {children}
        <View className="flex-row flex-wrap gap-x-4">
          {legend.map(({ label, shape }) => (
            <View key={label} className="max-w-full flex-row items-center gap-1.5">
              <View className={`rounded-full ${shape}`} />
              <Text variant="small" tone="quiet" className="shrink">
                {label}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
