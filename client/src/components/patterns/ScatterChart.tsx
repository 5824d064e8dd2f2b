import { ENERGY_LEVELS } from '@morning/core/journal/entries';
import type { Scatter } from '@morning/core/patterns/scatter';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useColor } from '@/config/colors';
import { AxisLabels, MAX_AXIS_SCALE } from './AxisLabels';

const LEVEL_HEIGHT = 40;
const DAY_RADIUS = 3.5;

/** chart-kit's fixed margins around a plot that has no labels of its own. */
const INSET = { top: 16, right: 18, bottom: 12, left: 10 };
const HEIGHT = INSET.top + ENERGY_LEVELS.length * LEVEL_HEIGHT + INSET.bottom;

type Row = { x: number; energy?: number; days?: number; average?: number };
type Props = { plot: Scatter; tickLabels: string[] };

/** chart-kit has no scatter: this is a line chart, sorted by x, whose first line is not drawn. */
function rowsOf({ ticks, dots, bands }: Scatter): Row[] {
  return [
    // Empty rows stretch the axis from the first tick to the last.
    ...ticks.map((x) => ({ x })),
    ...dots.map(({ x, y, days }) => ({ x, energy: y, days })),
    ...bands.map(({ x, average }) => ({ x, average })),
  ].sort((a, b) => a.x - b.x);
}

export function ScatterChart({ plot, tickLabels }: Props): ReactNode {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const leaf = useColor('leaf');
  const ink = useColor('text');
  const card = useColor('card');
  const grid = useColor('edge');

  const mostDays = Math.max(...plot.dots.map(({ days }) => days));
  const radiusOf = (days = 1): number =>
    plot.merged
      ? Math.max(
          1.5,
          Math.min(DAY_RADIUS * Math.sqrt(days), INSET.left * Math.sqrt(days / mostDays)),
        )
      : DAY_RADIUS;

  return (
    <View>
      <Text variant="label">{t('patterns.chart.energy')}</Text>
      <View className="-mt-3 flex-row">
        <View className="flex-col-reverse self-start" style={{ paddingTop: INSET.top }}>
          {ENERGY_LEVELS.map((level) => (
            <View key={level} className="justify-center pr-1" style={{ height: LEVEL_HEIGHT }}>
              <Text variant="small" tone="quiet" maxFontSizeMultiplier={MAX_AXIS_SCALE}>
                {level}
              </Text>
            </View>
          ))}
        </View>
        {/* A tab that is out of sight reports a width of zero. */}
        <View
          className="flex-1"
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        >
          <View style={{ height: HEIGHT - INSET.bottom }}>
            {width > 0 && (
              <LineChart
                data={rowsOf(plot)}
                xKey="x"
                series={[
                  { yKey: 'energy', strokeWidth: 0 },
                  { yKey: 'average', color: ink, strokeWidth: 2 },
                ]}
                width={width}
                height={HEIGHT}
                yDomain={[0.5, 5.5]}
                theme={{ background: 'transparent', plotBackground: 'transparent', grid }}
                connectNulls
                showHorizontalGridLines
                decimation={false}
                legend={false}
                labelStrategy="hide"
                formatYLabel={() => ''}
                renderDot={({ x, y, seriesKey, point }) =>
                  seriesKey === 'average' ? (
                    <Circle cx={x} cy={y} r={3.5} fill={card} stroke={ink} strokeWidth={2} />
                  ) : (
                    <Circle
                      cx={x}
                      cy={y}
                      r={radiusOf(point.raw?.days)}
                      fill={leaf}
                      fillOpacity={0.7}
                    />
                  )
                }
              />
            )}
          </View>
          <View style={{ paddingLeft: INSET.left, paddingRight: INSET.right }}>
            <AxisLabels labels={tickLabels} />
          </View>
        </View>
      </View>
    </View>
  );
}
