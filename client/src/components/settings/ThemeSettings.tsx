import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardHeader } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { flagsSlice } from '@/features/flags/flagsSlice';
import type { ThemeChoice } from '@/features/flags/flagsSlice';
import { useAppDispatch, useAppSelector } from '@/features/store/hooks';

const THEMES: ThemeChoice[] = ['system', 'light', 'dark'];

export function ThemeSettings(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const theme = useAppSelector(({ flags }) => flags.theme);
  return (
    <Card>
      <CardHeader icon="droplet" title={t('settings.theme.title')} />
      <ChoiceGroup
        layout="row"
        label={t('settings.theme.title')}
        choices={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={theme}
        onChange={(chosen) => dispatch(flagsSlice.actions.themeChosen(chosen))}
      />
    </Card>
  );
}
