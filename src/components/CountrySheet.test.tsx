import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { usePreferencesStore } from '@/stores/preferencesStore';
import { renderWithProviders } from '@test/renderWithProviders';

import { CountrySheet } from './CountrySheet';

test('stores the code of a searched country', async () => {
  await renderWithProviders(<CountrySheet isOpen onClose={() => undefined} />);
  fireEvent.changeText(await screen.findByRole('searchbox'), 'kingdom');

  await userEvent.press(screen.getByRole('radio', { name: /United Kingdom/ }));

  expect(usePreferencesStore.getState().country).toBe('GB');
});
