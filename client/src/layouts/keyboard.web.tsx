import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import type { FrameProps } from './keyboard.types';

// A browser resizes the page around its keyboard, and follows the caret itself.
export { Fragment as KeyboardProvider } from 'react';

export function ScrollFrame({ footer, children, scrollRef }: FrameProps): ReactNode {
  return (
    <FixedFrame footer={footer}>
      <ScrollView ref={scrollRef as Ref<ScrollView>} tabIndex={0} contentContainerClassName="grow">
        {children}
      </ScrollView>
    </FixedFrame>
  );
}

export function FixedFrame({ footer, children }: FrameProps): ReactNode {
  return (
    <>
      {children}
      {footer}
    </>
  );
}
