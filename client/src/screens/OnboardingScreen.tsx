import { SUGGESTED_REMINDERS } from '@morning/core/journal/settings';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { INTRO_CARDS, IntroCard } from '@/components/onboarding/IntroCard';
import { ReminderTimesCard } from '@/components/onboarding/ReminderTimesCard';
import { Scene } from '@/components/onboarding/Scene';
import { Swipe } from '@/components/onboarding/Swipe';
import { Button } from '@/components/ui/Button';
import { Steps } from '@/components/ui/Steps';
import { Text } from '@/components/ui/Text';
import { useOnboarding } from '@/features/onboarding/useOnboarding';
import type { ReminderTimes } from '@/features/onboarding/useOnboarding';
import { useHardwareBack } from '@/device/useHardwareBack';
import { StackLayout } from '@/layouts/StackLayout';

const PAGES = [...INTRO_CARDS, 'reminders'] as const;

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { skip, setReminders } = useOnboarding();
  const [index, setIndex] = useState(0);
  const [times, setTimes] = useState<ReminderTimes>(SUGGESTED_REMINDERS);
  const page = PAGES[index] ?? PAGES[0];
  const turn = (by: number): void => setIndex(PAGES[index + by] ? index + by : index);
  useHardwareBack(index > 0, () => turn(-1));

  return (
    <Swipe onSwipe={turn}>
      <StackLayout
        eyebrow={t('common.appName')}
        title={t(`onboarding.cards.${page}.title`)}
        bar={
          <>
            <Steps
              label={t('onboarding.progress', { step: index + 1, total: PAGES.length })}
              current={index + 1}
              total={PAGES.length}
            />
            <Button
              variant="link"
              label={t('common.skip')}
              onPress={skip}
              className="justify-end"
            />
          </>
        }
        footer={
          <View className="flex-row flex-wrap gap-2">
            {index > 0 && (
              <Button variant="secondary" label={t('common.back')} onPress={() => turn(-1)} />
            )}
            <Button
              label={t(page === 'reminders' ? 'onboarding.reminders.confirm' : 'common.next')}
              onPress={() => (page === 'reminders' ? setReminders(times) : turn(1))}
              className="grow"
            />
          </View>
        }
      >
        <Text tone="quiet">{t(`onboarding.cards.${page}.body`)}</Text>
        <Scene name={page} />
        {page === 'reminders' ? (
          <ReminderTimesCard times={times} onChange={setTimes} />
        ) : (
          <IntroCard name={page} />
        )}
      </StackLayout>
    </Swipe>
  );
}
