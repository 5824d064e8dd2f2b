import { useRef } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CloseOutFields } from '@/components/closeOut/CloseOutFields';
import { LeaveDialog } from '@/components/ritual/LeaveDialog';
import { Button } from '@/components/ui/Button';
import type { ScreenProps } from '@/config/routes';
import { openCloseOut } from '@/features/closeOut/openCloseOut';
import type { OpenedCloseOut } from '@/features/closeOut/openCloseOut';
import { useCloseOut } from '@/features/closeOut/useCloseOut';
import { useOpened } from '@/features/drafts/useOpened';
import { formatDate } from '@/i18n/dates';
import type { Scroller } from '@/layouts/keyboard.types';
import { Opening } from '@/layouts/Opening';
import { PageLayout } from '@/layouts/PageLayout';

function CloseOutFlow({ closeOut }: { closeOut: OpenedCloseOut }): ReactNode {
  const { t } = useTranslation();
  const scroller = useRef<Scroller>(null);
  const energyTop = useRef(0);
  const { form, submit, leavePrompt } = useCloseOut(closeOut, () =>
    scroller.current?.scrollTo({ y: energyTop.current, animated: false }),
  );
  return (
    <PageLayout
      exit="close"
      eyebrow={formatDate(closeOut.date, 'weekdayDayMonth')}
      title={t('ritual.closeOut.title')}
      scrollRef={scroller}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <CloseOutFields
        form={form}
        items={closeOut.items}
        onEnergyLayout={({ nativeEvent }) => (energyTop.current = nativeEvent.layout.y)}
      />
      <LeaveDialog prompt={leavePrompt} />
    </PageLayout>
  );
}

export function CloseOutScreen({ route }: ScreenProps<'CloseOut'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Opening title={t('ritual.closeOut.title')} query={useOpened(openCloseOut, route.params.date)}>
      {(closeOut) => <CloseOutFlow closeOut={closeOut} />}
    </Opening>
  );
}
