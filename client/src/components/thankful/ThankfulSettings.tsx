import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardHeader } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { changeSetting, useSettings } from '@/features/settings/useSettings';

const SWITCHES = ['lenses', 'lookBack'] as const;

export function ThankfulSettings(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <CardHeader icon="heart" title={t('thankful.settings.title')} />
      <Loaded query={useSettings()}>
        {(settings) =>
          SWITCHES.map((name) => (
            <SwitchRow
              key={name}
              label={t(`thankful.settings.${name}`)}
              hint={t(`thankful.settings.${name}Hint`)}
              value={settings[name]}
              onChange={(value) => void changeSetting(name, value)}
            />
          ))
        }
      </Loaded>
    </Card>
  );
}
