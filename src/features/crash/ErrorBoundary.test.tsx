import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderWithProviders } from '@test/renderWithProviders';

import { ErrorBoundary } from './ErrorBoundary';

const renderError = new Error('Render failed');
const getText = jest.fn<string, []>();

function Content() {
  return <Text>{getText()}</Text>;
}

function renderFailingContent() {
  getText.mockImplementation(() => {
    throw renderError;
  });
  return renderWithProviders(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.mocked(console.error).mockRestore());

test('reports a render error', async () => {
  const { services } = await renderFailingContent();

  expect(services.crashReporter.errors).toEqual([renderError]);
});

test('shows the app again after a restart', async () => {
  await renderFailingContent();
  getText.mockReturnValue('Home');

  await userEvent.press(screen.getByRole('button', { name: 'Restart Lowtop' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
