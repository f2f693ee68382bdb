import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';

import { type LaunchOptions, prepareLaunch } from './prepareLaunch';

/** Starts the whole app on fake services. `initialUrl` opens a screen by its deep link. */
export async function renderApp(options: LaunchOptions = {}) {
  const services = await prepareLaunch(options);
  render(<App services={services} />);
  await waitFor(() => expect(screen.root).toBeDefined());
  await act(async () => undefined);
  return { services };
}
