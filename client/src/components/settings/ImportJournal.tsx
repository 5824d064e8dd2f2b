import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '@/components/ui/ActionRow';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useImport } from '@/features/data/useImport';
import { ImportPreview } from './ImportPreview';

export function ImportJournal(): ReactNode {
  const { t } = useTranslation();
  const { state, choose, confirm, cancel } = useImport();

  return (
    <>
      <ActionRow
        icon="download"
        label={t('settings.import.action')}
        busy={state.step === 'reading' || state.step === 'importing'}
        onPress={choose}
      />
      {state.step === 'preview' && (
        <ImportPreview
          summary={state.summary}
          unfinished={state.file.unfinished}
          onConfirm={confirm}
          onDismiss={cancel}
        />
      )}
      {state.step === 'importing' && (
        <ProgressBar label={t('settings.import.progress')} value={Math.round(state.share * 100)} />
      )}
      {'message' in state && (
        <Notice variant={state.step === 'failed' ? 'error' : 'info'} message={state.message} />
      )}
    </>
  );
}
