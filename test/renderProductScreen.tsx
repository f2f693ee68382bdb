import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ProductScreen } from '@/features/product/ProductScreen';
import type { StackParamList } from '@/navigation/routes';

import { PRODUCT_ID } from './fixtures';
import type { LaunchOptions } from './prepareLaunch';
import { renderWithProviders } from './renderWithProviders';

const Stack = createNativeStackNavigator<StackParamList>();

export function renderProductScreen(
  params: Partial<StackParamList['Product']> = {},
  options: LaunchOptions = {},
) {
  return renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name="Product"
        component={ProductScreen}
        initialParams={{ productId: PRODUCT_ID, ...params }}
      />
    </Stack.Navigator>,
    options,
  );
}
