import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { useJournalChoice } from '@/features/account/useJournalChoice';

export function JournalChoiceDialog(): ReactNode {
  const { t } = useTranslation();
  const { busy, failed, choose } = useJournalChoice();
  const [removing, setRemoving] = useState(false);

  // One dialog for both steps: iOS cannot present a second while the first is closing.
  return (
    <Dialog
      open
      title={t(removing ? 'account.choice.removeTitle' : 'account.choice.title')}
      body={t(removing ? 'account.choice.removeBody' : 'account.choice.body')}
      dismissLabel={t(removing ? 'common.back' : 'account.choice.cancel')}
      onDismiss={() => (removing ? setRemoving(false) : choose('cancel'))}
    >
      {failed && (
        <Notice
          variant="error"
          message={t(failed === 'export' ? 'account.choice.exportFailed' : 'account.choice.failed')}
        />
      )}
      {removing ? (
        // In the opposite order, so that a double tap on Remove cannot also confirm it.
        <>
          <Button
            key="remove"
            variant="danger"
            label={t('account.choice.confirmRemove')}
            busy={busy === 'remove'}
            onPress={() => choose('remove')}
          />
          <Button
            key="export"
            variant="secondary"
            icon="share"
            label={t('account.choice.export')}
            busy={busy === 'export'}
            onPress={() => choose('export')}
          />
        </>
      ) : (
        <>
          <Button
            label={t('account.choice.merge')}
            busy={busy === 'merge'}
            onPress={() => choose('merge')}
          />
          <Button
            variant="secondary"
            label={t('account.choice.remove')}
            onPress={() => setRemoving(true)}
          />
        </>
      )}
    </Dialog>
  );
}
