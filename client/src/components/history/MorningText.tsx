import type { Morning } from '@morning/core/journal/schemas';
import { isBlank } from '@morning/core/text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { sendThanks } from '@/features/thankful/sendThanks';
import { formatMinutesSeconds } from '@/i18n/dates';
import { Passage } from './Passage';

type Props = { morning: Morning };

export function MorningText({
  morning: { thankYous, identity, stillness, moveRestore },
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {thankYous.map(({ id, text, to }, index) => (
        <Passage
          key={id}
          label={t('ritual.thankful.field', { position: index + 1 })}
          text={text}
          note={isBlank(to) ? undefined : t('history.day.to', { name: to })}
        >
          {!isBlank(text) && (
            <IconButton
              icon="send"
              label={t('thankful.send.numbered', { position: index + 1 })}
              onPress={() => void sendThanks(text)}
              className="-mr-2"
            />
          )}
        </Passage>
      ))}
      {!isBlank(identity.actingAs + identity.action) && <Divider />}
      <Passage label={t('ritual.identity.actingAs')} text={identity.actingAs} />
      <Passage label={t('ritual.identity.action')} text={identity.action} />
      {stillness && <Divider />}
      {stillness && (
        <Passage
          label={t('ritual.stillness.title')}
          text={t(
            stillness.completedSec > 0
              ? 'history.day.stillnessTimed'
              : 'history.day.stillnessUntimed',
            {
              mode: t(`ritual.stillness.modes.${stillness.mode}.name`),
              time: formatMinutesSeconds(stillness.completedSec),
            },
          )}
        />
      )}
      {!isBlank(moveRestore.move + moveRestore.restore) && <Divider />}
      <Passage label={t('ritual.moveRestore.move')} text={moveRestore.move} />
      <Passage label={t('ritual.moveRestore.restore')} text={moveRestore.restore} />
    </>
  );
}
