import { isBlank } from '@morning/core/text';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card, CardHeader } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { sendThanks } from '@/features/thankful/sendThanks';
import { setMuted, useLookBack } from '@/features/thankful/useLookBack';
import { formatDate } from '@/i18n/dates';

export function LookBackCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lookBack = useLookBack();
  const [justMuted, setJustMuted] = useState<string>();
  if (!lookBack) return null;
  const { id, text, to, date, interval, muted } = lookBack;

  if (muted) {
    if (id !== justMuted) return null;
    return (
      <Notice message={t('thankful.lookBack.muted')}>
        <Button
          variant="secondary"
          label={t('thankful.lookBack.undo')}
          onPress={() => void setMuted(id, false)}
        />
      </Notice>
    );
  }

  const fullDate = formatDate(date, 'dayMonthYear');
  return (
    <Card className="gap-1 pb-1">
      <CardHeader icon="heart" title={t(`thankful.lookBack.${interval ?? 'other'}`)} />
      <View className="mt-2 gap-1 border-l-2 border-leaf pl-3">
        <Text selectable>{text}</Text>
        {!isBlank(to) && (
          <Text variant="small" tone="quiet">
            {t('history.day.to', { name: to })}
          </Text>
        )}
      </View>
      <Pressable
        role="button"
        aria-label={t('thankful.lookBack.open', { date: fullDate })}
        onPress={() => navigation.navigate('Day', { date })}
        className="min-h-11 flex-row items-center gap-1 active:opacity-60"
      >
        <Text variant="label" className="shrink">
          {fullDate}
        </Text>
        <Icon name="chevron-right" size={14} />
      </Pressable>
      <View className="flex-row flex-wrap justify-between gap-x-3 border-t border-edge pt-1">
        <Button
          variant="link"
          icon="send"
          label={t('thankful.send.label')}
          onPress={() => void sendThanks(text)}
        />
        <Pressable
          role="button"
          onPress={() => {
            setJustMuted(id);
            void setMuted(id, true);
          }}
          className="min-h-11 max-w-full justify-center active:opacity-60"
        >
          <Text variant="small" tone="quiet">
            {t('thankful.lookBack.mute')}
          </Text>
        </Pressable>
      </View>
    </Card>
  );
}
