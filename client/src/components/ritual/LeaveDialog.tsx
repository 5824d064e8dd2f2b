import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { LeavePrompt } from '@/features/drafts/useDraftForm';

type Props = { prompt: LeavePrompt };

export function LeaveDialog({ prompt }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      open={prompt.open}
      title={t('ritual.edit.title')}
      body={t('ritual.edit.body')}
      dismissLabel={t('ritual.edit.keep')}
      onDismiss={prompt.stay}
    >
      <Button label={t('common.save')} onPress={prompt.save} />
      <Button variant="danger" label={t('ritual.edit.discard')} onPress={prompt.discard} />
    </Dialog>
  );
}
