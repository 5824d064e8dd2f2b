import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import type { ScreenLayoutProps } from './ScreenLayout';
import { StackLayout } from './StackLayout';

const EXIT_ICONS = { back: 'arrow-left', close: 'x' } as const;

type Props = ScreenLayoutProps & { exit?: keyof typeof EXIT_ICONS };

/** A screen opened from another, with the way back at the start of its bar. */
export function PageLayout({ exit = 'back', bar, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackLayout
      {...props}
      bar={
        <>
          <IconButton
            icon={EXIT_ICONS[exit]}
            label={t(`common.${exit}`)}
            onPress={navigation.goBack}
            className="-ml-3"
          />
          {bar}
        </>
      }
    />
  );
}
