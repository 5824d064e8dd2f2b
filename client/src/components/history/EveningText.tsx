import type { Evening } from '@morning/core/journal/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Passage } from './Passage';

type Props = { evening: Evening };

export function EveningText({ evening }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {(['move', 'restore'] as const).map((item) => {
        const done = evening[`${item}Done`];
        const label = t('history.day.happened', { item: t(`ritual.moveRestore.${item}`) });
        return (
          done !== null && (
            <Passage key={item} label={label} text={t(done ? 'common.yes' : 'common.no')} />
          )
        );
      })}
      <Passage
        label={t('ritual.closeOut.energy')}
        text={t('history.day.energy', { level: evening.energy })}
      />
      {evening.weather && (
        <Passage label={t('history.day.weather')} text={t(`common.weather.${evening.weather}`)} />
      )}
      <Passage label={t('ritual.closeOut.line')} text={evening.line} />
    </>
  );
}
