import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { pressOnSpace } from '@/components/ui/spaceKey';
import { Text } from '@/components/ui/Text';
import type { Offer } from '@/device/billing';

type Props = { offers: Offer[]; chosen: Offer; onChoose: (id: string) => void };

export function OfferChoice({ offers, chosen, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('companion.paywall.offers')} className="gap-2">
      {offers.map(({ id, period, price }) => {
        const checked = id === chosen.id;
        return (
          <PressableCard
            key={id}
            role="radio"
            aria-checked={checked}
            onPress={() => onChoose(id)}
            {...pressOnSpace(() => onChoose(id))}
            className={`flex-row items-center py-3 ${checked ? 'border-leaf' : ''}`}
          >
            <Icon name={checked ? 'check-circle' : 'circle'} color={checked ? 'leaf' : 'quiet'} />
            <View className="flex-1">
              <Text variant="label">{t(`companion.paywall.name.${period}`)}</Text>
              <Text variant="strong" className="text-lg">
                {t(`companion.paywall.price.${period}`, { price })}
              </Text>
            </View>
          </PressableCard>
        );
      })}
    </View>
  );
}
