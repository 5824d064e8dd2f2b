import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackLayout } from '@/layouts/StackLayout';

const PROBLEMS = {
  unreadable: { icon: 'alert-circle', title: 'openFailedTitle', body: 'openFailed' },
  newerApp: { icon: 'download', title: 'openFailedTitle', body: 'newerApp' },
  otherTab: { icon: 'copy', title: 'otherTabTitle', body: 'otherTab' },
} as const;

type Props = { problem: keyof typeof PROBLEMS; onRetry: () => void };

export function LaunchProblemScreen({ problem, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const { icon, title, body } = PROBLEMS[problem];
  return (
    <StackLayout
      title={t('common.appName')}
      footer={problem !== 'otherTab' && <Button label={t('common.retry')} onPress={onRetry} />}
    >
      <EmptyState
        icon={icon}
        title={t(`common.storage.${title}`)}
        body={t(`common.storage.${body}`)}
      />
    </StackLayout>
  );
}
