import type { ReactNode } from 'react';
import { Loaded } from '@/components/ui/Loaded';
import type { Query } from '@/features/journal/query';
import { PageLayout } from './PageLayout';

type Props<T> = { title: string; query: Query<T>; children: (data: T) => ReactNode };

/** Shows no field until the stored entry is in hand, so nothing can be saved over it. */
export function Opening<T>({ title, query, children }: Props<T>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <PageLayout exit="close" title={title}>
      <Loaded query={query}>{children}</Loaded>
    </PageLayout>
  );
}
