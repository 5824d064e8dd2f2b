import type { DateLabel } from '@morning/core/dates';
import type { OtherVersion } from '@morning/core/journal/otherVersions';
import { tryWrite } from '@/features/journal/tryWrite';
import { journal } from '@/storage/journal';
import { discardVersion, takeVersion } from '@/storage/versions';

const CHOICES = { take: takeVersion, discard: discardVersion };

export function settleVersion(
  date: DateLabel,
  other: OtherVersion,
  choice: keyof typeof CHOICES,
): Promise<boolean> {
  return tryWrite(journal.transaction((session) => CHOICES[choice](session, date, other)));
}
