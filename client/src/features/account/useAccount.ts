import { useAppSelector } from '@/features/store/hooks';
import { selectAccount } from './accountSlice';
import type { Account } from './accountSlice';

export function useAccount(): Account {
  return useAppSelector(selectAccount);
}
