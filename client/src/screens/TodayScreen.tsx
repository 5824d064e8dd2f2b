import { isYesterdayOpen } from '@morning/core/journal/schedule';
import type { ReactNode } from 'react';
import { LookBackCard } from '@/components/thankful/LookBackCard';
import { FlowCard } from '@/components/today/FlowCard';
import { StreakCard } from '@/components/today/StreakCard';
import { Loaded } from '@/components/ui/Loaded';
import { useNow } from '@/features/clock/useNow';
import { useToday } from '@/features/today/useToday';
import { formatDate } from '@/i18n/dates';
import { ScreenLayout } from '@/layouts/ScreenLayout';

export function TodayScreen(): ReactNode {
  const { date } = useNow();
  const today = useToday();
  return (
    <ScreenLayout eyebrow={formatDate(date, 'weekday')} title={formatDate(date, 'dayMonth')}>
      <Loaded query={today}>
        {({ now, streak, cards }) => {
          const next = cards.find(({ state }) => state !== 'done' && state !== 'locked');
          return (
            <>
              <StreakCard streak={streak} />
              {cards.map((card) => (
                <FlowCard
                  key={card.date + card.part}
                  card={card}
                  showDate={isYesterdayOpen(now)}
                  isNext={card === next}
                />
              ))}
              <LookBackCard />
            </>
          );
        }}
      </Loaded>
    </ScreenLayout>
  );
}
