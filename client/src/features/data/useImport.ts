import { MAX_FILE_MEGABYTES } from '@morning/core/file/format';
import type { ImportSummary } from '@morning/core/file/plan';
import { RefusedFile } from '@morning/core/file/problem';
import type { FileProblem } from '@morning/core/file/problem';
import type { JournalFile } from '@morning/core/file/read';
import { useState } from 'react';
import { files } from '@/device/files';
import { i18n } from '@/i18n';
import { journal } from '@/storage/journal';
import { importRecords, previewImport } from '@/storage/transfer';
import { readPickedFile } from './readPickedFile';

export type ImportState =
  | { step: 'idle' | 'reading' }
  | { step: 'preview'; file: JournalFile; summary: ImportSummary }
  | { step: 'importing'; share: number }
  | { step: 'done' | 'failed'; message: string };

type Import = { state: ImportState; choose: () => void; confirm: () => void; cancel: () => void };

function describe(problem: FileProblem): string {
  if (!('field' in problem))
    return i18n.t(`settings.import.refused.${problem.cause}`, { limit: MAX_FILE_MEGABYTES });
  const { cause, field, date } = problem;
  const fault = i18n.t(`settings.import.field.${cause}`, { field });
  return date
    ? i18n.t('settings.import.refused.inDay', { fault, date })
    : i18n.t('settings.import.refused.inFile', { fault });
}

export function useImport(): Import {
  const [state, setState] = useState<ImportState>({ step: 'idle' });

  async function choose(): Promise<void> {
    try {
      const file = await files.pick((picked) => {
        setState({ step: 'reading' });
        return readPickedFile(picked);
      });
      if (!file) return;
      const { changes, summary } = await journal.run((session) =>
        previewImport(session, file.records),
      );
      setState(
        changes.length > 0
          ? { step: 'preview', file, summary }
          : { step: 'done', message: i18n.t('settings.import.nothingNew') },
      );
    } catch (error) {
      const message =
        error instanceof RefusedFile
          ? describe(error.problem)
          : i18n.t('settings.import.unreadable');
      setState({ step: 'failed', message });
    }
  }

  async function confirm(): Promise<void> {
    if (state.step !== 'preview') return;
    const showProgress = (share: number): void => setState({ step: 'importing', share });
    showProgress(0);
    try {
      await journal.transaction((session) =>
        importRecords(session, state.file.records, showProgress),
      );
      setState({ step: 'done', message: i18n.t('settings.import.done') });
    } catch {
      setState({ step: 'failed', message: i18n.t('settings.import.writeFailed') });
    }
  }

  return { state, choose, confirm, cancel: () => setState({ step: 'idle' }) };
}
