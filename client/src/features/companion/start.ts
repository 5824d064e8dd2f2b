import type { AppStore } from '@/features/store/store';

export const start: (store: AppStore) => () => void = () => () => {};
