import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Helplines } from './Helplines';

export function GetHelp(): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant="link" label={t('companion.help.open')} onPress={() => setOpen(true)} />
      <Dialog
        open={open}
        title={t('companion.help.title')}
        body={t('companion.help.body')}
        dismissLabel={t('common.close')}
        onDismiss={() => setOpen(false)}
      >
        <Helplines />
      </Dialog>
    </>
  );
}
