import type { Entitlement } from '@morning/core/api/entitlement';
import { canSend } from '@morning/core/credits/standing';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { useChat } from '@/features/companion/useChat';
import { useKeptMessage } from '@/features/companion/useComposer';
import { AiLine } from './AiLine';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

/** With large text or an open keyboard, a taller banner scrolls with the chat instead. */
const MAX_BANNER_SHARE = 0.4;

type Props = { banner: ReactNode; entitlement: Entitlement | null; online: boolean };

export function Chat({ banner, entitlement, online }: Props): ReactNode {
  const { t } = useTranslation();
  const chat = useChat();
  const kept = useKeptMessage();
  const [room, setRoom] = useState(Infinity);
  const [bannerHeight, setBannerHeight] = useState(0);

  const pinned = bannerHeight <= room * MAX_BANNER_SHARE;
  const measuredBanner = (
    <View onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}>{banner}</View>
  );
  const end = (
    <View className="gap-2 pt-2">
      {entitlement?.companion?.canned && (
        <Text variant="label" className="py-1 text-center">
          {t('companion.chat.canned')}
        </Text>
      )}
      {!pinned && measuredBanner}
    </View>
  );

  return (
    <View className="flex-1 gap-2 pb-3">
      <View
        className="flex-1 gap-1"
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      >
        {pinned && measuredBanner}
        <Loaded query={chat}>
          {(items) => (
            <MessageList items={items} online={online} end={end} onNearOldest={chat.loadOlder} />
          )}
        </Loaded>
      </View>
      <AiLine />
      <Loaded query={kept}>
        {(text) => (
          <Composer
            kept={text}
            disabled={!online || !entitlement?.companion || !canSend(entitlement)}
            waiting={chat.data?.some(({ status }) => status === 'sending') ?? false}
          />
        )}
      </Loaded>
    </View>
  );
}
