import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Schemas } from '@/services/api/types';

export type TabParamList = {
  Home: undefined;
  Search: { query?: string } | undefined;
  ForYou: undefined;
  Saved: undefined;
  Account: undefined;
};

/** What a list already knows of a product, so that its page paints before the response. */
export type ProductPreview = Pick<
  Schemas['ProductSummary'],
  'brand' | 'model' | 'colourway' | 'imageUrl'
>;

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Product: { productId: string; sizeKey?: string; isScanned?: boolean; preview?: ProductPreview };
  Scanner: undefined;
  Compare: { productId?: string; otherProductId?: string } | undefined;
  SizeCharts: { chartId?: string } | undefined;
  Releases: undefined;
  Journal: undefined;
  Article: { slug: string };
  ForYouChoices: undefined;
  SignIn: { reason?: 'alert' } | undefined;
  EmailLink: { token?: string } | undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParamList {}
  }
}
