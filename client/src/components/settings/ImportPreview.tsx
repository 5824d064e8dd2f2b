import { IMPORT_EFFECTS } from '@morning/core/file/plan';
import type { ImportSummary } from '@morning/core/file/plan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

type Props = {
  summary: ImportSummary;
  unfinished: number;
  onConfirm: () => void;
  onDismiss: () => void;
};

export function ImportPreview({ summary, unfinished, onConfirm, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      open
      title={t('settings.import.title')}
      body={t('settings.import.body')}
      onDismiss={onDismiss}
    >
      {IMPORT_EFFECTS.filter((effect) => summary[effect] > 0).map((effect) => (
        <Text key={effect} variant="strong" tone={effect === 'removed' ? 'alert' : 'text'}>
          {t(`settings.import.effects.${effect}`, { count: summary[effect] })}
        </Text>
      ))}
      {unfinished > 0 && (
        <Notice message={t('settings.import.unfinished', { count: unfinished })} />
      )}
      <Button label={t('settings.import.confirm')} onPress={onConfirm} />
    </Dialog>
  );
}
