import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColor } from '@/config/colors';
import type { Query } from '@/features/journal/query';
import { Button } from './Button';
import { Notice } from './Notice';

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={useColor('quiet')} className="p-8" />
  );
}

type Props<T> = { query: Query<T>; children: (data: T) => ReactNode };

/** Keeps a slow or failed read from looking like an empty journal. */
export function Loaded<T>({ query, children }: Props<T>): ReactNode {
  const { t } = useTranslation();
  if (query.error) {
    return (
      <Notice variant="error" message={t('common.storage.readFailed')}>
        <Button variant="secondary" label={t('common.retry')} onPress={query.refetch} />
      </Notice>
    );
  }
  return query.data === undefined ? <Spinner /> : children(query.data);
}
