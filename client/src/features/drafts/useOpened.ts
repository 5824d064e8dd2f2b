import { useEffect, useState } from 'react';
import type { Query } from '@/features/journal/query';
import { journal } from '@/storage/journal';
import type { Session } from '@/storage/session';

/** Reads once and never again, so that no later change can disturb a field being typed in. */
export function useOpened<T>(
  open: (session: Session, key: string) => Promise<T>,
  key: string,
): Query<T> {
  const [result, setResult] = useState<{ data?: T; error?: true }>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    journal
      .run((session) => open(session, key))
      .then(
        (data) => setResult({ data }),
        () => setResult({ error: true }),
      );
  }, [open, key, attempt]);

  return { ...result, refetch: () => setAttempt(attempt + 1) };
}
