import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useColor } from '@/config/colors';
import { useImport } from '@/features/data/useImport';
import { ImportPreview } from './ImportPreview';

export function ImportJournal(): ReactNode {
  const { t } = useTranslation();
  const { state, choose, confirm, cancel } = useImport();
  const [leaf, edge] = [useColor('leaf'), useColor('edge')];

  return (
    <>
      <Button
        variant="secondary"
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
        <View
          accessible
          role="progressbar"
          aria-label={t('settings.import.progress')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(state.share * 100)}
        >
          <Bar
            progress={state.share}
            width={null}
            animated={false}
            borderWidth={0}
            color={leaf}
            unfilledColor={edge}
          />
        </View>
      )}
      {'message' in state && (
        <Notice variant={state.step === 'failed' ? 'error' : 'info'} message={state.message} />
      )}
    </>
  );
}
