import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { PageLayout } from '@/layouts/PageLayout';

const SECTIONS = ['journal', 'companion', 'credits', 'pro', 'use'] as const;

export function TermsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <PageLayout eyebrow={t('common.appName')} title={t('companion.terms.title')}>
      {SECTIONS.map((section) => (
        <Card key={section} className="gap-2">
          <Text variant="heading">{t(`companion.terms.${section}.title`)}</Text>
          <Text tone="quiet">{t(`companion.terms.${section}.body`)}</Text>
        </Card>
      ))}
    </PageLayout>
  );
}
