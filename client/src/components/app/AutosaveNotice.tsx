import { useSyncExternalStore } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { isAutosaveFailing, onAutosaveStatus } from '@/features/drafts/autosave';

export function AutosaveNotice(): ReactNode {
  const { t } = useTranslation();
  const failing = useSyncExternalStore(onAutosaveStatus, isAutosaveFailing);
  return failing && <Notice variant="error" message={t('common.storage.draftFailing')} />;
}
