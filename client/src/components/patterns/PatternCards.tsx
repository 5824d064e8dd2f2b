import type { PatternsReport } from '@morning/core/patterns/report';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { LatitudeSettings } from './LatitudeSettings';
import { SkyPattern } from './SkyPattern';
import { WeatherPattern } from './WeatherPattern';

type Props = { report: PatternsReport };

export function PatternCards({ report: { moon, daylight, weather, rareTags } }: Props): ReactNode {
  const { t } = useTranslation();
  const [settingLatitude, setSettingLatitude] = useState(false);
  const needsLatitude = !daylight.shown && daylight.lack === 'no_latitude';

  // The form stays after a save, to show how it went, and is put away on leaving the tab.
  useFocusEffect(useCallback(() => () => setSettingLatitude(false), []));

  return (
    <>
      <SkyPattern factor="moon" card={moon} />
      <SkyPattern factor="daylight" card={daylight}>
        {needsLatitude && !settingLatitude && (
          <Button
            variant="secondary"
            icon="map-pin"
            label={t('patterns.latitude.set')}
            onPress={() => setSettingLatitude(true)}
          />
        )}
      </SkyPattern>
      {settingLatitude && <LatitudeSettings autoFocus />}
      <WeatherPattern card={weather} rareTags={rareTags} />
    </>
  );
}
