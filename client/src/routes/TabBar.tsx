import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/Icon';
import { pressOnSpace } from '@/components/ui/spaceKey';
import type { TabParams } from '@/config/routes';

const ICONS: Record<keyof TabParams, IconName> = {
  Today: 'sunrise',
  History: 'book-open',
  Patterns: 'activity',
  Companion: 'message-circle',
  Settings: 'sliders',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="navigation"
      className="border-t border-edge bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const selected = index === state.index;
          const open = (): void => navigation.navigate(name);
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={t(`common.tabs.${name}`)}
              aria-selected={selected}
              // As in the system's own tab bars, five labels cannot grow; a long press enlarges one.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(`common.tabs.${name}`)}
              onPress={open}
              {...pressOnSpace(open)}
              className="h-16 flex-1 items-center justify-center gap-0.5 active:bg-tint"
            >
              <View
                className={`h-8 w-13 items-center justify-center rounded-full ${selected ? 'bg-edge' : ''}`}
              >
                <Icon name={ICONS[name]} color={selected ? 'leaf' : 'quiet'} size={22} />
              </View>
              <Text
                allowFontScaling={false}
                className={`font-strong text-[11px] ${selected ? 'text-leaf' : 'text-quiet'}`}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
