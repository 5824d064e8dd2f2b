import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card, CardHeader } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useWipeOffer } from '@/features/account/useWipeOffer';

type Props = { revokeAppleManually: boolean };

export function AccountDeleted({ revokeAppleManually }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { offered, state, wipe, exportFirst } = useWipeOffer();
  return (
    <>
      <Notice message={t('account.deletion.done')} />
      {revokeAppleManually && <Notice message={t('account.deletion.revokeApple')} />}
      {offered && (
        <Card>
          <CardHeader icon="smartphone" title={t('account.wipe.title')} />
          <Text tone="quiet">{t('account.wipe.body')}</Text>
          {state === 'failed' && <Notice variant="error" message={t('account.wipe.failed')} />}
          <Button label={t('account.wipe.keep')} onPress={navigation.goBack} />
          <Button
            variant="secondary"
            icon="share"
            label={t('account.choice.export')}
            onPress={exportFirst}
          />
          <Button
            variant="danger"
            icon="trash-2"
            label={t('account.wipe.confirm')}
            busy={state === 'wiping'}
            onPress={wipe}
          />
        </Card>
      )}
    </>
  );
}
