import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackParams } from '@/config/routes';

/** The only pages with an address. The rest stay at `/`, so a browser's history holds no dates. */
const PAGES: Record<string, keyof StackParams> = {
  '/delete-account': 'DeleteAccount',
  '/privacy': 'Privacy',
  '/terms': 'Terms',
};

export const linking: LinkingOptions<StackParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getStateFromPath(path) {
    const name = PAGES[path.replace(/\/?(\?.*)?$/, '')];
    // The navigator drops whichever of the first two it does not have.
    return name && { routes: [{ name: 'Onboarding' }, { name: 'Tabs' }, { name }] };
  },
  getPathFromState: ({ routes }) =>
    Object.keys(PAGES).find((path) => PAGES[path] === routes.at(-1)?.name) ?? '/',
};
