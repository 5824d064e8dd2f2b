import type { Entitlement } from '@morning/core/api/entitlement';
import { trialDaysLeft } from '@morning/core/credits/standing';
import { DAY_MS, daysBetween } from '@morning/core/dates';
import { localTime } from '@/device/clock';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';

/** The trial's end is mentioned for this many days before it, and after it. */
const NOTICE_DAYS = 3;

export type PlanWords = { title: string; detail: string; note?: string };

/** An instant of the server's, on the device's calendar. */
export function momentOf(
  at: number,
  style: 'dayMonth' | 'dayMonthYear' = 'dayMonth',
): { date: string; time: string } {
  const { date, time } = localTime(at);
  return { date: formatDate(date, style), time };
}

/** After a flight west the server's day can end later than tonight. */
function refillWords({ nextRefillAt, serverTime }: Entitlement): string {
  const { date, time } = localTime(nextRefillAt);
  return time === '00:00' && daysBetween(localTime(serverTime).date, date) === 1
    ? i18n.t('companion.plan.refillMidnight')
    : i18n.t('companion.plan.refillLater', momentOf(nextRefillAt));
}

function freeWords(entitlement: Entitlement): PlanWords {
  const { creditsLeft: left, dailyCredits: daily, serverTime, trialEndsAt } = entitlement;
  const justEnded = serverTime - trialEndsAt < NOTICE_DAYS * DAY_MS;
  const held = left === 0 && entitlement.creditsHeldUntil !== null;
  return {
    title: i18n.t(`companion.plan.${left > 0 ? 'credits' : 'noCredits'}`, { left, daily }),
    detail: held ? i18n.t('companion.plan.held') : refillWords(entitlement),
    note: justEnded ? i18n.t('companion.plan.trialEnded') : undefined,
  };
}

function trialWords(entitlement: Entitlement): PlanWords {
  const count = trialDaysLeft(entitlement);
  const ending = { ...momentOf(entitlement.trialEndsAt), daily: entitlement.dailyCredits };
  return {
    title: i18n.t('companion.plan.trial', { count }),
    detail: i18n.t('companion.plan.trialDetail'),
    note: count <= NOTICE_DAYS ? i18n.t('companion.plan.trialEnding', ending) : undefined,
  };
}

function proWords({ proEndsAt, proRenews, purchases, serverTime }: Entitlement): PlanWords {
  const end = momentOf(proEndsAt ?? serverTime, 'dayMonthYear');
  return {
    title: i18n.t('companion.plan.pro'),
    detail: i18n.t(`companion.plan.${proRenews ? 'proRenews' : 'proEnds'}`, end),
    note: purchases === 'test' ? i18n.t('companion.plan.testPurchase') : undefined,
  };
}

const WORDS = { free: freeWords, trial: trialWords, pro: proWords };

export function describePlan(entitlement: Entitlement): PlanWords {
  return WORDS[entitlement.tier](entitlement);
}
