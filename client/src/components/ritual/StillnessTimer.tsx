import { STILLNESS_MINUTES } from '@morning/core/journal/entries';
import type { Stillness } from '@morning/core/journal/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { StillnessControls } from '@/features/ritual/stillnessControls';
import { useCountdown } from '@/features/ritual/useCountdown';
import { formatMinutesSeconds } from '@/i18n/dates';
import { TimerRing } from './TimerRing';

type Props = { session: Stillness; controls: StillnessControls; onSkip: () => void };

export function StillnessTimer({ session, controls, onSkip }: Props): ReactNode {
  const { t } = useTranslation();
  const left = useCountdown(session, controls);
  const { plannedMin, completedSec, mode } = session;
  const running = controls.endsAt !== null;
  const ended = left === 0;
  const time = formatMinutesSeconds(left);
  const startLabel = ended ? 'again' : completedSec > 0 ? 'resume' : 'start';

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-evenly gap-y-2">
        <IconButton
          variant="outlined"
          icon="minus"
          label={t('ritual.stillness.shorter')}
          disabled={running || plannedMin === STILLNESS_MINUTES.min}
          onPress={() => controls.choose({ plannedMin: plannedMin - 1 })}
        />
        <TimerRing share={left / (plannedMin * 60)}>
          <Text
            variant="numeral"
            role="timer"
            aria-label={t('ritual.stillness.remaining', { time })}
            className="tabular-nums"
          >
            {time}
          </Text>
        </TimerRing>
        <IconButton
          variant="outlined"
          icon="plus"
          label={t('ritual.stillness.longer')}
          disabled={running || plannedMin === STILLNESS_MINUTES.max}
          onPress={() => controls.choose({ plannedMin: plannedMin + 1 })}
        />
      </View>
      <Text variant="small" tone="quiet" aria-live="polite" className="text-center">
        {ended ? t('ritual.stillness.ended') : t(`ritual.stillness.modes.${mode}.guidance`)}
      </Text>
      <View className="flex-row flex-wrap gap-x-4">
        <Button
          variant="secondary"
          icon={running ? 'pause' : 'play'}
          label={t(`ritual.stillness.${running ? 'pause' : startLabel}`)}
          onPress={running ? controls.pause : controls.start}
          className="grow"
        />
        {!ended && (
          <Button
            variant="link"
            label={t('common.skip')}
            onPress={onSkip}
            className="justify-center px-3"
          />
        )}
      </View>
    </Card>
  );
}
