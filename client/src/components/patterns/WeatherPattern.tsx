import type { Weather } from '@morning/core/journal/entries';
import type { WeatherCard } from '@morning/core/patterns/report';
import type { WeatherPlot } from '@morning/core/patterns/tagSpread';
import { MIN_TAG_DAYS } from '@morning/core/patterns/thresholds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { ChartFigure } from './ChartFigure';
import { FactorCard } from './FactorCard';
import { formatDays, formatTags } from './format';
import { WeatherChart } from './WeatherChart';

type Props = { card: WeatherCard; rareTags: Weather[] };

export function WeatherPattern({ card, rareTags }: Props): ReactNode {
  const { t } = useTranslation();

  const describe = ({ tags }: WeatherPlot): string[] => [
    t('patterns.weather.chart'),
    ...tags.map(({ tag, median, days, counts }) =>
      t('patterns.weather.spread', {
        tag: t(`common.weather.${tag}`),
        median,
        days: formatDays(days),
        levels: counts
          .flatMap((count, index) =>
            count > 0
              ? t('patterns.weather.atLevel', { days: formatDays(count), level: index + 1 })
              : [],
          )
          .join(', '),
      }),
    ),
  ];

  return (
    <FactorCard factor="weather" card={card}>
      {card.shown && (
        <>
          <Text>
            {t('patterns.weather.direction', {
              days: formatDays(card.n),
              highest: t(`patterns.weather.on.${card.plot.highest}`),
              lowest: t(`patterns.weather.on.${card.plot.lowest}`),
            })}
          </Text>
          <ChartFigure
            description={describe(card.plot)}
            dotLabel={t('patterns.chart.largerShare')}
            line="median"
          >
            <WeatherChart tags={card.plot.tags} />
          </ChartFigure>
        </>
      )}
      {rareTags.length > 0 && (
        <Text variant="small" tone="quiet">
          {t('patterns.weather.rare', { tags: formatTags(rareTags), tagDays: MIN_TAG_DAYS })}
        </Text>
      )}
    </FactorCard>
  );
}
