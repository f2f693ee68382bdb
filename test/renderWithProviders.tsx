import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { AppProviders } from '@/AppProviders';
import { ToastHost } from '@/components/ToastHost';

import { type LaunchOptions, prepareLaunch } from './prepareLaunch';

/** Renders one component with the app's providers, and without its screens and effects. */
export async function renderWithProviders(element: ReactElement, options: LaunchOptions = {}) {
  const services = await prepareLaunch(options);
  const wrapper = ({ children }: PropsWithChildren) => (
    <AppProviders services={services}>
      <NavigationContainer>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        <ToastHost />
      </NavigationContainer>
    </AppProviders>
  );
  render(element, { wrapper });
  await act(async () => undefined);
  return { services };
}
