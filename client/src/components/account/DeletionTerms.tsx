import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Passage } from '@/components/history/Passage';

export function DeletionTerms(): ReactNode {
  const { t } = useTranslation();
  return (['goes', 'subscription', 'stays'] as const).map((term) => (
    <Passage
      key={term}
      label={t(`account.deletion.${term}.label`)}
      text={t(`account.deletion.${term}.text`)}
    />
  ));
}
