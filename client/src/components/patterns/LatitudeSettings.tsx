import type { ReactNode } from 'react';
import { Loaded } from '@/components/ui/Loaded';
import { useSettings } from '@/features/settings/useSettings';
import { LatitudeCard } from './LatitudeCard';

type Props = { autoFocus?: boolean };

export function LatitudeSettings({ autoFocus }: Props): ReactNode {
  const settings = useSettings();
  return (
    <Loaded query={settings}>
      {({ latitudes }) => <LatitudeCard history={latitudes} autoFocus={autoFocus} />}
    </Loaded>
  );
}
