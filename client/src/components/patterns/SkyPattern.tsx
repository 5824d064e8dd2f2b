import type { SkyCard } from '@morning/core/patterns/report';
import type { Scatter } from '@morning/core/patterns/scatter';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { ChartFigure } from './ChartFigure';
import { FactorCard } from './FactorCard';
import { formatDays } from './format';
import { ScatterChart } from './ScatterChart';

const MOON_PHASES = ['new', 'half', 'full'] as const;

/** A value as the text equivalent speaks it: per cent lit, or hours. */
const SPOKEN = {
  moon: (lit: number) => Math.round(100 * lit),
  daylight: (hours: number) => Number(hours.toFixed(2)),
};

type Props = { factor: keyof typeof SPOKEN; card: SkyCard; children?: ReactNode };

export function SkyPattern({ factor, card, children }: Props): ReactNode {
  const { t } = useTranslation();

  const describe = ({ bands }: Scatter): string[] => [
    t(`patterns.${factor}.chart`),
    ...bands.map(({ from, to, average, days }) =>
      t(`patterns.${factor}.band`, {
        from: SPOKEN[factor](from),
        to: SPOKEN[factor](to),
        average: average.toFixed(1),
        days: formatDays(days),
      }),
    ),
  ];

  return (
    <FactorCard factor={factor} card={card}>
      {card.shown && (
        <>
          <Text>
            {t(`patterns.${factor}.${card.effect > 0 ? 'higher' : 'lower'}`, {
              days: formatDays(card.n),
            })}
          </Text>
          <ChartFigure
            description={describe(card.plot)}
            dotLabel={t(card.plot.merged ? 'patterns.chart.moreDays' : 'patterns.chart.oneDay')}
            line="average"
          >
            <ScatterChart
              plot={card.plot}
              tickLabels={
                factor === 'moon'
                  ? MOON_PHASES.map((phase) => t(`patterns.moon.${phase}`))
                  : card.plot.ticks.map((hours) => t('patterns.daylight.tick', { hours }))
              }
            />
          </ChartFigure>
        </>
      )}
      {children}
    </FactorCard>
  );
}
