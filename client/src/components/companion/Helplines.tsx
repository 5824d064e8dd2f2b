import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { HELPLINES } from '@/content/helplines';

export function Helplines(): ReactNode {
  const { t } = useTranslation();
  const [unopened, setUnopened] = useState<string | null>(null);
  return (
    <>
      {HELPLINES.map(({ id, contact, url, icon }) => (
        <Pressable
          key={id}
          role="link"
          onPress={() => Linking.openURL(url).catch(() => setUnopened(contact))}
          className="flex-row items-center gap-3 rounded-control bg-tint px-3 py-2 active:opacity-70"
        >
          <Icon name={icon} color="leaf" size={18} />
          <View className="flex-1">
            <Text variant="small" tone="quiet">
              {t(`companion.help.${id}`)}
            </Text>
            <Text variant="strong">{contact}</Text>
          </View>
        </Pressable>
      ))}
      {unopened && <Notice message={t('companion.help.cannotOpen', { contact: unopened })} />}
      <Text variant="small">{t('companion.help.emergency')}</Text>
    </>
  );
}
