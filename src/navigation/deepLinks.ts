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

export interface DeepLink {
  screenName: string;
  action: NavigationAction;
}

/**
 * Accepts `lowtop://` URLs and universal links under `apiUrl`. Returns null for one that is
 * malformed or names no screen, such as a sign-in callback.
 */
export function parseDeepLink(url: string, apiUrl: string): DeepLink | null {
  const prefix = [LINK_PREFIX, apiUrl.replace(/\/?$/, '/')].find((other) => url.startsWith(other));
  if (!prefix) return null;
  try {
    const state = getStateFromPath<StackParamList>(url.slice(prefix.length), { screens });
    const route = state && findFocusedRoute(state);
    const action = state && getActionFromState(state, { screens });
    if (!route || !action) return null;
    // A repeated or empty query parameter parses as an array or null, which no screen expects.
    const hasInvalidParameter = Object.values(route.params ?? {}).some(
      (value) => typeof value === 'object',
    );
    return hasInvalidParameter ? null : { screenName: route.name, action };
  } catch {
    return null;
  }
}

export function buildProductLink(productId: string, sizeKey?: string | null): string {
  const query = sizeKey ? `?sizeKey=${encodeURIComponent(sizeKey)}` : '';
  return `${LINK_PREFIX}product/${productId}${query}`;
}
