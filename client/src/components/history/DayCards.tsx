import type { Day } from '@morning/core/journal/day';
import { canEdit, isEveningOpen } from '@morning/core/journal/schedule';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/features/clock/useNow';
import { EveningText } from './EveningText';
import { MorningText } from './MorningText';

type Props = { day: Day };

export function DayCards({ day }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { date, morning, evening } = day;
  const editable = canEdit(date, now.date);

  return (
    <>
      <Card>
        <CardHeader icon="sunrise" title={t('history.day.morning')} muted={!morning}>
          {day.morningStatus === 'in_progress' && (
            <Badge label={t('today.morning.in_progress.status')} />
          )}
          {editable && morning && (
            <Button
              variant="link"
              icon="edit-2"
              label={t('history.day.edit')}
              spokenLabel={t('history.day.editMorning')}
              onPress={() => navigation.navigate('Ritual', { date })}
            />
          )}
        </CardHeader>
        {morning ? (
          <MorningText morning={morning} />
        ) : (
          <Text tone="quiet">{t('history.day.noMorning')}</Text>
        )}
      </Card>
      <Card>
        <CardHeader icon="moon" title={t('history.day.evening')} muted={!evening}>
          {editable && (evening || isEveningOpen(day, now)) && (
            <Button
              variant="link"
              icon={evening ? 'edit-2' : 'plus'}
              label={t(evening ? 'history.day.edit' : 'history.day.add')}
              spokenLabel={t(evening ? 'history.day.editEvening' : 'history.day.addEvening')}
              onPress={() => navigation.navigate('CloseOut', { date })}
            />
          )}
        </CardHeader>
        {evening ? (
          <EveningText evening={evening} />
        ) : (
          <Text tone="quiet">{t('history.day.noEvening')}</Text>
        )}
      </Card>
      {!editable && (
        <Text variant="small" tone="quiet">
          {t('history.day.editClosed')}
        </Text>
      )}
    </>
  );
}
