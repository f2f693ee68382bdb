import {
  findFocusedRoute,
  getActionFromState,
  getStateFromPath,
  type NavigationAction,
  type PathConfigMap,
} from '@react-navigation/native';

import type { StackParamList } from './routes';

const LINK_PREFIX = 'lowtop://';

const discardParameter = () => undefined;

const screens: PathConfigMap<StackParamList> = {
  Tabs: {
    screens: {
      Home: 'home',
      Search: 'search',
      ForYou: 'for-you',
      Saved: 'saved',
      Account: 'account',
    },
  },
  Product: {
    path: 'product/:productId',
    parse: { preview: discardParameter, isScanned: discardParameter },
  },
  Scanner: 'scan',
  Compare: 'compare',
  SizeCharts: 'size-charts',
  Releases: 'releases',
  Journal: 'journal',
  Article: 'journal/:slug',
  SignIn: 'sign-in',
  EmailLink: 'auth/email-link',
};

/** Returns null for a URL that is malformed or names no screen, such as a sign-in callback. */
export function getLinkAction(url: string): NavigationAction | null {
  if (!url.startsWith(LINK_PREFIX)) return null;
  try {
    const state = getStateFromPath<StackParamList>(url.slice(LINK_PREFIX.length), { screens });
    const hasRepeatedParameter =
      state && Object.values(findFocusedRoute(state)?.params ?? {}).some(Array.isArray);
    if (!state || hasRepeatedParameter) return null;
    return getActionFromState(state, { screens }) ?? null;
  } catch {
    return null;
  }
}

export function buildProductLink(productId: string, sizeKey?: string | null): string {
  const query = sizeKey ? `?sizeKey=${encodeURIComponent(sizeKey)}` : '';
  return `${LINK_PREFIX}product/${productId}${query}`;
}
