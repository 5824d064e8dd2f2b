import { useEffect, useState } from 'react';
import { onConnection } from '@/device/network';

export function useOnline(): boolean {
  const [online, setOnline] = useState(true);
  useEffect(() => onConnection(setOnline), []);
  return online;
}
