import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Lens } from '@/content/lenses';

const TARGET = 'min-h-11 max-w-full flex-row items-center gap-1.5 active:opacity-60';

type Props = {
  position: number;
  lens: Lens | null | undefined;
  current: boolean;
  hasTo: boolean;
  onSwap: () => void;
  onToggleTo: () => void;
};

/** A field's lens and its "To". Focus changes only their colour, so nothing moves under a finger. */
export function FieldHeader({
  position,
  lens,
  current,
  hasTo,
  onSwap,
  onToggleTo,
}: Props): ReactNode {
  const { t } = useTranslation();
  const tone = current ? 'leaf' : 'quiet';
  const action = hasTo ? 'remove' : 'add';
  const lensName = lens && t(`thankful.lenses.${lens}`);
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <View className="shrink grow basis-[9rem] native:basis-[fontScale(144)] items-start">
        {lensName ? (
          <Pressable
            role="button"
            aria-label={t('thankful.lens.swap', { lens: lensName, position })}
            onPress={onSwap}
            className={TARGET}
          >
            <Text variant="label" className="shrink">
              {t('thankful.lens.label', { lens: lensName, position })}
            </Text>
            <Icon name="shuffle" color={tone} size={14} />
          </Pressable>
        ) : (
          <Text variant="label" aria-hidden>
            {lens === null ? t('ritual.thankful.field', { position }) : position}
          </Text>
        )}
      </View>
      <Pressable
        role="button"
        aria-label={t(`thankful.to.${action}Spoken`, { position })}
        onPress={onToggleTo}
        className={TARGET}
      >
        <Icon name={hasTo ? 'x' : 'plus'} color={tone} size={14} />
        <Text variant="smallStrong" tone={tone} className="shrink">
          {t(`thankful.to.${action}`)}
        </Text>
      </Pressable>
    </View>
  );
}
