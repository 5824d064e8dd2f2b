import { useEffect, useState } from 'react';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

/**
 * A screen whose code is not loaded until it is first opened. React.lazy would do, but it holds
 * its fallback for 300 ms however quickly the code arrives.
 */
export function lateScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let loaded: { Screen?: ComponentType<Props>; error?: unknown } = {};

  return function LateScreen(props: Props): ReactNode {
    const [{ Screen, error }, setResult] = useState(loaded);

    useEffect(() => {
      load().then(
        (component) => setResult((loaded = { Screen: component })),
        (failure: unknown) => setResult({ error: failure }),
      );
    }, []);

    if (error) throw error;
    return Screen ? <Screen {...props} /> : <View className="flex-1 bg-ground" />;
  };
}
