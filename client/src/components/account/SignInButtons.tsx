import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useSignIn } from '@/features/account/useSignIn';

export function SignInButtons(): ReactNode {
  const { t } = useTranslation();
  const { choices, busy, problem, begin, choose } = useSignIn();
  return (
    <View className="w-full gap-3">
      {choices ? (
        choices.map((choice) => (
          <Button
            key={choice.provider}
            variant="secondary"
            label={t(choice.method.standIn ? 'account.signIn.withStandIn' : 'account.signIn.with', {
              provider: t(`account.providers.${choice.provider}`),
            })}
            busy={busy === choice.provider}
            disabled={busy !== null && busy !== choice.provider}
            onPress={() => choose(choice)}
          />
        ))
      ) : (
        <Button icon="log-in" label={t('account.signIn.begin')} busy={!!busy} onPress={begin} />
      )}
      {choices?.some(({ method }) => method.standIn) && (
        <Notice message={t('account.signIn.standIn')} />
      )}
      {problem && <Notice variant="error" message={t(`account.signIn.problems.${problem}`)} />}
    </View>
  );
}
