import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { LatitudeForm } from '@/features/patterns/useLatitudeForm';
import { formatLatitude } from './format';

type Props = { form: LatitudeForm };

export function LatitudeQuestion({ form: { question, ask, apply, remove } }: Props): ReactNode {
  const { t } = useTranslation();
  const dismiss = (): void => ask(null);
  if (question === null) return null;

  return question === 'remove' ? (
    <Dialog
      open
      title={t('patterns.latitude.removeTitle')}
      body={t('patterns.latitude.removeBody')}
      onDismiss={dismiss}
    >
      <Button variant="danger" label={t('patterns.latitude.remove')} onPress={remove} />
    </Dialog>
  ) : (
    <Dialog
      open
      title={t('patterns.latitude.changeTitle', { latitude: formatLatitude(question) })}
      body={t('patterns.latitude.changeBody')}
      onDismiss={dismiss}
    >
      <Button
        label={t('patterns.latitude.fromToday')}
        onPress={() => apply(question, 'fromToday')}
      />
      <Button
        variant="secondary"
        label={t('patterns.latitude.allDays')}
        onPress={() => apply(question, 'allDays')}
      />
    </Dialog>
  );
}
