import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '@/components/ui/ActionRow';
import { Card, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { exportJournal } from '@/features/data/exportJournal';
import { DeleteLocalData } from './DeleteLocalData';
import { ImportJournal } from './ImportJournal';

export function DataSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [exporting, setExporting] = useState(false);

  async function runExport(): Promise<void> {
    setExporting(true);
    await exportJournal();
    setExporting(false);
  }

  return (
    <Card>
      <CardHeader icon="archive" title={t('settings.data.title')} />
      <Text variant="small" tone="quiet">
        {t('settings.data.body')}
      </Text>
      <ActionRow
        icon="share"
        label={t('settings.export.action')}
        busy={exporting}
        onPress={runExport}
      />
      <ImportJournal />
      <ActionRow
        opens
        icon="shield"
        label={t('settings.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <DeleteLocalData />
    </Card>
  );
}
