import type { DateLabel } from '@morning/core/dates';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { removeDay, useDeleteEffect } from '@/features/history/useDay';
import { formatDate } from '@/i18n/dates';

const CHANGES = {
  current: 'history.day.streakChange',
  embers: 'history.day.embersChange',
} as const;

type Props = { date: DateLabel; onDeleted: () => void };

export function DeleteDay({ date, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const effect = useDeleteEffect(date);

  async function confirm(): Promise<void> {
    setAsking(false);
    if (await removeDay(date)) onDeleted();
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash-2"
        label={t('history.day.delete')}
        onPress={() => setAsking(true)}
      />
      <Dialog
        open={asking}
        title={t('history.day.deleteTitle', { date: formatDate(date, 'dayMonthYear') })}
        body={t('history.day.deleteBody')}
        onDismiss={() => setAsking(false)}
      >
        {effect &&
          (['current', 'embers'] as const)
            .filter((figure) => effect.before[figure] !== effect.after[figure])
            .map((figure) => (
              <Text key={figure}>
                {t(CHANGES[figure], { from: effect.before[figure], to: effect.after[figure] })}
              </Text>
            ))}
        <Button variant="danger" label={t('common.delete')} onPress={confirm} />
      </Dialog>
    </>
  );
}
