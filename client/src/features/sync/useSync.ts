import { useAppDispatch, useAppSelector } from '@/features/store/hooks';
import { selectSync, syncRequested } from './syncSlice';
import type { SyncStatus } from './syncSlice';

export function useSync(): SyncStatus & { syncNow: () => void } {
  const dispatch = useAppDispatch();
  return { ...useAppSelector(selectSync), syncNow: () => void dispatch(syncRequested()) };
}
