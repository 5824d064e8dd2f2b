import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Points } from '@/components/ui/Points';

const SENT = [
  ['message', 'edit-3'],
  ['history', 'message-circle'],
  ['checkIns', 'book-open'],
] as const;

type Props = { provider: string; onAgree: () => void };

export function ConsentCard({ provider, onAgree }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <CardHeader icon="shield" title={t('companion.consent.title')} />
      <Text variant="small">{t('companion.consent.body', { provider })}</Text>
      <Points
        points={SENT.map(([name, icon]) => ({
          icon,
          title: t(`companion.consent.${name}`),
          detail: t(`companion.consent.${name}Detail`),
        }))}
      />
      <Text variant="small" tone="quiet">
        {t('companion.consent.withdraw')}
      </Text>
      <Button label={t('companion.consent.agree')} onPress={onAgree} />
      <Button
        variant="link"
        label={t('companion.privacy')}
        onPress={() => navigation.navigate('Privacy')}
        className="-my-1 self-center"
      />
    </Card>
  );
}
