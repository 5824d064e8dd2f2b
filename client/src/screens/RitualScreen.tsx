import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IdentityStep } from '@/components/ritual/IdentityStep';
import { LeaveDialog } from '@/components/ritual/LeaveDialog';
import { MoveRestoreStep } from '@/components/ritual/MoveRestoreStep';
import type { StepProps } from '@/components/ritual/stepProps';
import { StillnessStep } from '@/components/ritual/StillnessStep';
import { ThankfulStep } from '@/components/thankful/ThankfulStep';
import { Button } from '@/components/ui/Button';
import { Steps } from '@/components/ui/Steps';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/config/routes';
import { useNow } from '@/features/clock/useNow';
import { useOpened } from '@/features/drafts/useOpened';
import { openRitual } from '@/features/ritual/openRitual';
import type { Ritual } from '@/features/ritual/openRitual';
import { STEPS } from '@/features/ritual/steps';
import type { StepName } from '@/features/ritual/steps';
import { useHardwareBack } from '@/device/useHardwareBack';
import { useRitual } from '@/features/ritual/useRitual';
import { formatDate } from '@/i18n/dates';
import { Opening } from '@/layouts/Opening';
import { PageLayout } from '@/layouts/PageLayout';

const STEP_VIEWS: Record<StepName, ComponentType<StepProps>> = {
  thankful: ThankfulStep,
  identity: IdentityStep,
  stillness: StillnessStep,
  moveRestore: MoveRestoreStep,
};

function RitualFlow({ ritual }: { ritual: Ritual }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { form, step, goTo, stillness, submit, leavePrompt } = useRitual(ritual);
  const name = STEPS[step] ?? STEPS[0];
  const Step = STEP_VIEWS[name];
  const isLast = step === STEPS.length - 1;
  const back = (): void => (step > 0 ? goTo(step - 1) : navigation.goBack());
  const next = (): void => (isLast ? submit() : goTo(step + 1));
  useHardwareBack(useIsFocused() && step > 0, back);

  const position = t('ritual.stepOf', { step: step + 1, total: STEPS.length });
  return (
    <PageLayout
      exit="close"
      eyebrow={
        ritual.date === now.date ? position : `${position} · ${formatDate(ritual.date, 'dayMonth')}`
      }
      title={t(`ritual.${name}.title`)}
      bar={
        <>
          <Steps label={t('ritual.progress')} current={step + 1} total={STEPS.length} />
          {ritual.draft.isEdit && (
            <Button
              variant="link"
              label={t('common.save')}
              onPress={submit}
              className="justify-end"
            />
          )}
        </>
      }
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button variant="secondary" label={t('common.back')} onPress={back} />
          <Button
            label={t(isLast ? 'ritual.finish' : 'common.next')}
            onPress={next}
            className="grow"
          />
        </View>
      }
    >
      <Text tone="quiet">{t(`ritual.${name}.prompt`)}</Text>
      <Step date={ritual.date} form={form} stillness={stillness} onNext={next} />
      <LeaveDialog prompt={leavePrompt} />
    </PageLayout>
  );
}

export function RitualScreen({ route }: ScreenProps<'Ritual'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Opening title={t('today.morning.title')} query={useOpened(openRitual, route.params.date)}>
      {(ritual) => <RitualFlow ritual={ritual} />}
    </Opening>
  );
}
