import { useEffect, useState } from 'react';
import type { Billing, Offer } from '@/device/billing';
import type { Query } from '@/features/journal/query';

export function useOffers(billing: Billing): Query<Offer[]> {
  const [result, setResult] = useState<{ data?: Offer[]; error?: true }>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    billing.getOffers().then(
      (data) => setResult(data.length > 0 ? { data } : { error: true }),
      () => setResult({ error: true }),
    );
  }, [billing, attempt]);

  return { ...result, refetch: () => setAttempt(attempt + 1) };
}
