import type { KeyboardEvent } from 'react';

/** Props for a radio, switch or tab: react-native-web gives Space to buttons only. */
export function pressOnSpace(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) press();
    },
  };
}
