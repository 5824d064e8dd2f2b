import type { Day } from '@morning/core/journal/day';
import { otherVersions } from '@morning/core/journal/otherVersions';
import type { ReactNode } from 'react';
import { OtherVersionCard } from './OtherVersionCard';

type Props = { day: Day };

export function OtherVersions({ day }: Props): ReactNode {
  return otherVersions(day).map((other) => (
    <OtherVersionCard key={other.revs[0]} day={day} other={other} />
  ));
}
