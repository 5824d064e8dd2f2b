import { ENERGY_LEVELS } from '@morning/core/journal/entries';
import type { TagSpread } from '@morning/core/patterns/tagSpread';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useColor } from '@/config/colors';
import { WEATHER_ICONS } from '@/config/weatherIcons';
import { AxisLabels } from './AxisLabels';
import { formatDays } from './format';

/** The radius of a dot that holds all of a tag's days. */
const FULL_RADIUS = 15;

/** Per cent of the width kept free at each end, for the dots at 1 and 5. */
const MARGIN = 6;

const positionOf = (energy: number): string =>
  `${MARGIN + ((energy - 1) / 4) * (100 - 2 * MARGIN)}%`;

type Props = { tags: TagSpread[] };

/** A row for each tag, since five names do not fit side by side on a phone. */
export function WeatherChart({ tags }: Props): ReactNode {
  const { t } = useTranslation();
  const leaf = useColor('leaf');
  const ink = useColor('text');
  const grid = useColor('edge');

  return (
    <View className="gap-2">
      {tags.map(({ tag, days, counts, median }) => (
        <View key={tag}>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <View className="max-w-full flex-row items-center gap-1.5">
              <Icon name={WEATHER_ICONS[tag]} size={14} />
              <Text variant="smallStrong" className="shrink">
                {t(`common.weather.${tag}`)}
              </Text>
            </View>
            <Text variant="small" tone="quiet">
              {t('patterns.weather.row', { median, days: formatDays(days) })}
            </Text>
          </View>
          <Svg width="100%" height={2 * FULL_RADIUS}>
            <Line x1={positionOf(1)} x2={positionOf(5)} y1="50%" y2="50%" stroke={grid} />
            {counts.map((count, index) => (
              <Circle
                key={index}
                cx={positionOf(index + 1)}
                cy="50%"
                r={Math.max(1.5, FULL_RADIUS * Math.sqrt(count / days))}
                fill={count > 0 ? leaf : grid}
                fillOpacity={0.7}
              />
            ))}
            <Line
              x1={positionOf(median)}
              x2={positionOf(median)}
              y1="8%"
              y2="92%"
              stroke={ink}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      ))}
      <View className="-mt-1" style={{ paddingHorizontal: `${MARGIN}%` }}>
        <AxisLabels labels={[...ENERGY_LEVELS]} />
        <Text variant="label" className="text-center">
          {t('patterns.chart.energy')}
        </Text>
      </View>
    </View>
  );
}
