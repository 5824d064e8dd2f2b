import { DAY_KINDS } from '@morning/core/records/record';
import type { RecordId } from '@morning/core/records/record';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Passage } from '@/components/history/Passage';
import { ActionRow } from '@/components/ui/ActionRow';
import { Notice } from '@/components/ui/Notice';
import { localTime } from '@/device/clock';
import { useOnline } from '@/features/account/useOnline';
import { useSync } from '@/features/sync/useSync';
import { formatDate } from '@/i18n/dates';
import { RestoreProgress } from './RestoreProgress';

export function BackupStatus(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const { running, restore, problem, refused, waiting, lastSyncAt, syncNow } = useSync();

  function describeTime(at: number): string {
    const { date, time } = localTime(at);
    return t('account.backup.at', { date: formatDate(date, 'dayMonthYear'), time });
  }

  function describeRecord({ kind, key }: RecordId): string {
    const isDay = DAY_KINDS.some((dayKind) => dayKind === kind);
    if (isDay) return formatDate(key, 'dayMonthYear');
    return t(kind === 'chat' ? 'account.backup.aMessage' : 'account.backup.aSetting');
  }

  return (
    <>
      <Passage
        label={t('account.backup.last')}
        text={lastSyncAt === null ? t('account.backup.never') : describeTime(lastSyncAt)}
        note={
          waiting > 0
            ? t('account.backup.waiting', { count: waiting })
            : t('account.backup.noneWaiting')
        }
      />
      {restore && <RestoreProgress {...restore} />}
      {!online && <Notice message={t('account.backup.offline')} />}
      {online && problem && (
        <Notice variant="error" message={t(`account.backup.problems.${problem}`)} />
      )}
      {refused[0] && (
        <Notice
          variant="error"
          message={t('account.backup.refused', {
            count: refused.length,
            first: describeRecord(refused[0]),
          })}
        />
      )}
      <ActionRow
        icon="refresh-cw"
        label={t('account.backup.syncNow')}
        busy={running}
        onPress={syncNow}
      />
    </>
  );
}
