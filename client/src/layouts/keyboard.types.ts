import type { ReactNode, Ref } from 'react';

export type Scroller = { scrollTo: (to: { y: number; animated: boolean }) => void };

/** Both keep `footer` above the keyboard. */
export type FrameProps = { footer: ReactNode; children: ReactNode; scrollRef?: Ref<Scroller> };
