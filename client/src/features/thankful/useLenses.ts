import type { DateLabel } from '@morning/core/dates';
import { lensesOn, swapLens } from '@morning/core/thankful/lenses';
import { useState } from 'react';
import { LENSES } from '@/content/lenses';
import type { Lens } from '@/content/lenses';
import { keepLocal, recallLocal } from '@/features/drafts/draft';
import { useOpened } from '@/features/drafts/useOpened';
import { dayValueKey } from '@/storage/localValues';
import type { Session } from '@/storage/session';
import { readSettings } from '@/storage/settings';

type DayLenses = {
  /** One for each field, none when they are turned off, and undefined until that is known. */
  lenses: Lens[] | undefined;
  swap: (field: number) => void;
};

const swappedKey = (date: DateLabel): string => dayValueKey(date, 'lenses');

async function openLenses(session: Session, date: DateLabel): Promise<Lens[]> {
  if (!(await readSettings(session)).lenses) return [];
  return (await recallLocal<Lens[]>(session, swappedKey(date))) ?? lensesOn(date, LENSES);
}

export function useLenses(date: DateLabel): DayLenses {
  const opened = useOpened(openLenses, date);
  const [swapped, setSwapped] = useState<Lens[]>();
  // Lenses are optional, so the step goes on without them if they cannot be read.
  const lenses = swapped ?? (opened.error ? [] : opened.data);

  function swap(field: number): void {
    const next = swapLens(lenses ?? [], field, LENSES);
    setSwapped(next);
    keepLocal(swappedKey(date), next);
  }

  return { lenses, swap };
}
