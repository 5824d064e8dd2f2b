import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AiLine } from './AiLine';

type Props = { children: ReactNode };

/** The Companion tab before there is a chat. The title's help link and the AI line stay put. */
export function CardScroll({ children }: Props): ReactNode {
  return (
    <View className="flex-1 gap-2 pb-3">
      <ScrollView tabIndex={0} contentContainerClassName="gap-3">
        {children}
      </ScrollView>
      <AiLine />
    </View>
  );
}
