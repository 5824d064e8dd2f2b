import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { PageLayout } from '@/layouts/PageLayout';

const TOPICS = [
  { topic: 'device', icon: 'smartphone' },
  { topic: 'backup', icon: 'hard-drive' },
  { topic: 'sync', icon: 'cloud' },
  { topic: 'companion', icon: 'message-circle' },
  { topic: 'crashes', icon: 'alert-triangle' },
  { topic: 'deleting', icon: 'trash-2' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <PageLayout title={t('settings.privacy.title')}>
      <Text tone="quiet">{t('settings.privacy.intro')}</Text>
      {TOPICS.map(({ topic, icon }) => (
        <Card key={topic}>
          <CardHeader icon={icon} title={t(`settings.privacy.${topic}.title`)} />
          {t(`settings.privacy.${topic}.paragraphs`, { returnObjects: true }).map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Card>
      ))}
    </PageLayout>
  );
}
