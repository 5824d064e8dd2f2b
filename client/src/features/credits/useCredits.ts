import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '@/features/store/hooks';
import { selectCredits } from './creditsSlice';
import type { Credits } from './creditsSlice';
import { refreshEntitlement } from './entitlement';

/** Asks again whenever its screen comes into view: another device may have spent or bought. */
export function useCredits(): Credits & { refresh: () => void } {
  const dispatch = useAppDispatch();
  const refresh = useCallback(() => void dispatch(refreshEntitlement()), [dispatch]);
  useFocusEffect(refresh);
  return { ...useAppSelector(selectCredits), refresh };
}
