import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInButtons } from '@/components/account/SignInButtons';
import { Card, CardHeader } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/features/account/useOnline';
import { CardScroll } from './CardScroll';
import { Points } from '@/components/ui/Points';

const POINTS = [
  ['trial', 'sunrise'],
  ['free', 'repeat'],
  ['consent', 'lock'],
] as const;

export function Introduction(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <CardScroll>
      {!online && <Notice message={t('companion.plan.offline')} />}
      <Card>
        <CardHeader icon="message-circle" title={t('companion.intro.title')} />
        <Text>{t('companion.intro.body')}</Text>
        <SignInButtons />
      </Card>
      <Card className="gap-4">
        <Points
          points={POINTS.map(([name, icon]) => ({
            icon,
            title: t(`companion.intro.${name}`),
            detail: t(`companion.intro.${name}Detail`),
          }))}
        />
      </Card>
    </CardScroll>
  );
}
