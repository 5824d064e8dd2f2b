import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AutosaveNotice } from '@/components/app/AutosaveNotice';
import { Glow } from '@/components/app/Glow';
import { RiseIn } from '@/components/ui/RiseIn';
import { Text } from '@/components/ui/Text';
import { FixedFrame, ScrollFrame } from './keyboard';
import type { Scroller } from './keyboard.types';
import { useTitleFocus } from './useTitleFocus';

const COLUMN = 'w-full max-w-column self-center px-4';

/** Lets a browser focus the title without making it a tab stop. */
const UNTABBED = { tabIndex: -1 };

export type ScreenLayoutProps = {
  title: string;
  eyebrow?: string;
  /** Beside the title. */
  action?: ReactNode;
  /** Stays above the content. */
  bar?: ReactNode;
  /** Stays below the content, and above the keyboard. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a list. */
  fixed?: boolean;
  scrollRef?: Ref<Scroller>;
  children?: ReactNode;
};

/** The frame of a tab. The tab bar keeps it clear of the home bar. */
export function ScreenLayout({
  title,
  eyebrow,
  action,
  bar,
  footer,
  fixed,
  scrollRef,
  children,
}: ScreenLayoutProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const titleRef = useTitleFocus(title, Boolean(bar));
  const Frame = fixed ? FixedFrame : ScrollFrame;
  const Content = fixed ? View : RiseIn;

  return (
    <View
      role="main"
      // A tab that is not showing stays in the page, where the Tab key would reach its controls.
      className="flex-1 bg-ground web:in-aria-hidden:invisible"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <Glow />
      <View className={COLUMN}>
        {bar && <View className="flex-row items-center gap-2 pt-2">{bar}</View>}
        <AutosaveNotice />
      </View>
      <Frame
        key={title}
        scrollRef={scrollRef}
        footer={footer && <View className={`${COLUMN} gap-2 bg-ground py-3`}>{footer}</View>}
      >
        <Content
          className={`${COLUMN} gap-3 ${fixed ? 'flex-1' : 'grow pb-6'} ${bar ? 'pt-1' : 'pt-7'}`}
        >
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
            <View className="max-w-full gap-0.5">
              {eyebrow && <Text variant="label">{eyebrow}</Text>}
              <Text ref={titleRef} variant="title" {...UNTABBED}>
                {title}
              </Text>
            </View>
            {action && <View className="-my-1.5 max-w-full">{action}</View>}
          </View>
          {children}
        </Content>
      </Frame>
    </View>
  );
}
