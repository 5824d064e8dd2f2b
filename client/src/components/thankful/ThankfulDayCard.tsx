import type { DateLabel } from '@morning/core/dates';
import type { ThankYou } from '@morning/core/journal/schemas';
import { isBlank } from '@morning/core/text';
import { excerpt, markMatches } from '@morning/core/thankful/marks';
import type { Piece } from '@morning/core/thankful/marks';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { FoundDay } from '@/features/thankful/useThankYous';
import { formatDate } from '@/i18n/dates';

const UNMARKED_LINES = 5;

/** A match has weight as well as colour, and takes its size from the text around it. */
function draw(pieces: Piece[]): ReactNode {
  return pieces.map(({ text, marked }, index) =>
    marked ? (
      <NativeText key={index} testID="match" className="bg-leaf font-strong text-on-leaf">
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

type RowProps = { date: DateLabel; thankYou: ThankYou; needle: string; first: boolean };

function Row({ date, thankYou: { text, to }, needle, first }: RowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pieces = excerpt(text, needle);
  const toText = isBlank(to) ? null : t('history.day.to', { name: to });
  return (
    <Pressable
      role="button"
      aria-label={[text, toText, formatDate(date, 'full')].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Day', { date })}
      className={`min-h-12 grow justify-center gap-0.5 py-3 active:opacity-60 ${first ? '' : 'border-t border-edge'}`}
    >
      <Text numberOfLines={pieces.some(({ marked }) => marked) ? undefined : UNMARKED_LINES}>
        {draw(pieces)}
      </Text>
      {toText && (
        <Text variant="small" tone="quiet">
          {t('thankful.to.label')} {draw(markMatches(to, needle))}
        </Text>
      )}
    </Pressable>
  );
}

type Props = { day: FoundDay };

export function ThankfulDayCard({
  day: { date, thankYous, needle, startsMonth },
}: Props): ReactNode {
  return (
    <View className="gap-2 pb-3">
      {startsMonth && (
        <Text variant="heading" className="pt-1">
          {formatDate(date, 'monthYear')}
        </Text>
      )}
      {/* The columns are sized in text units, so large text stacks them. */}
      <Card className="flex-row flex-wrap gap-x-3 gap-y-0 py-1">
        <View aria-hidden className="min-w-11 items-center py-2">
          <Text variant="title" tone="leaf" role="none" aria-level={undefined}>
            {Number(date.slice(8))}
          </Text>
          <Text variant="label">{formatDate(date, 'weekday').slice(0, 3)}</Text>
        </View>
        <View className="shrink grow basis-[11rem] native:basis-[fontScale(176)]">
          {thankYous.map((thankYou, index) => (
            // Keyed by place, so that the list can reuse the row for another day.
            <Row key={index} date={date} thankYou={thankYou} needle={needle} first={index === 0} />
          ))}
        </View>
      </Card>
    </View>
  );
}
