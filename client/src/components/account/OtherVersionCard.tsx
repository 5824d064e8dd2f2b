import type { Day } from '@morning/core/journal/day';
import { takenAs } from '@morning/core/journal/otherVersions';
import type { OtherVersion } from '@morning/core/journal/otherVersions';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EveningText } from '@/components/history/EveningText';
import { MorningText } from '@/components/history/MorningText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, CardHeader } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { settleVersion } from '@/features/sync/settleVersion';

type Props = { day: Day; other: OtherVersion };

export function OtherVersionCard({ day, other }: Props): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const taken = takenAs(day, other);
  const effect = !taken ? 'tooLong' : taken.kind === other.kind ? 'swaps' : 'fillsIn';

  function discard(): void {
    setAsking(false);
    void settleVersion(day.date, other, 'discard');
  }

  return (
    <Card>
      <CardHeader icon="copy" title={t('account.versions.title')}>
        <Badge label={t(`account.versions.kinds.${other.kind}`)} />
      </CardHeader>
      {other.kind === 'evening' ? (
        <EveningText evening={other.body} />
      ) : (
        <MorningText morning={other.body} />
      )}
      <Text variant="small" tone="quiet">
        {t(`account.versions.${effect}`)}
      </Text>
      {taken && (
        <Button
          variant="secondary"
          label={t('account.versions.take')}
          onPress={() => settleVersion(day.date, other, 'take')}
        />
      )}
      <Button
        variant="danger"
        label={t('account.versions.discard')}
        onPress={() => setAsking(true)}
      />
      <Dialog
        open={asking}
        title={t('account.versions.discardTitle')}
        body={t('account.versions.discardBody')}
        onDismiss={() => setAsking(false)}
      >
        <Button variant="danger" label={t('account.versions.confirmDiscard')} onPress={discard} />
      </Dialog>
    </Card>
  );
}
