import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { wipeDevice } from '@/features/data/wipeDevice';
import { useAppDispatch } from '@/features/store/hooks';

export function DeleteLocalData(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'idle' | 'asking' | 'deleting' | 'failed'>('idle');

  function confirm(): void {
    setStep('deleting');
    // On success the app is back at onboarding, and this screen is gone.
    dispatch(wipeDevice()).catch(() => setStep('failed'));
  }

  return (
    <>
      <ActionRow
        variant="danger"
        icon="trash-2"
        label={t('settings.wipe.action')}
        busy={step === 'deleting'}
        onPress={() => setStep('asking')}
      />
      {step === 'failed' && <Notice variant="error" message={t('settings.wipe.failed')} />}
      <Dialog
        open={step === 'asking'}
        title={t('settings.wipe.title')}
        body={t('settings.wipe.body')}
        onDismiss={() => setStep('idle')}
      >
        <Text tone="quiet">{t('settings.wipe.cloud')}</Text>
        <Button variant="danger" label={t('common.delete')} onPress={confirm} />
      </Dialog>
    </>
  );
}
