import { fireEvent, screen } from '@testing-library/react-native';

import { usePreferencesStore } from '@/stores/preferencesStore';
import { FOR_YOU_CHOICES } from '@test/recommendationFixtures';
import { renderApp } from '@test/renderApp';
import { renderWithProviders } from '@test/renderWithProviders';

import { AccountScreen } from './AccountScreen';

const renderScreen = () => renderWithProviders(<AccountScreen />, { preferences: FOR_YOU_CHOICES });

async function pressControl(role: 'button' | 'radio' | 'checkbox', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

it('states the commission, who sells, and that Lowtop is independent', async () => {
  await renderScreen();

  for (const text of [
    /may earn us a commission/,
    /handled by the shop/,
    /not affiliated with the brands/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('changes the theme', async () => {
  await renderScreen();

  await pressControl('button', /Theme/);
  await pressControl('radio', /AMOLED/);

  expect(usePreferencesStore.getState().theme).toBe('amoled');
});

it('changes the language at once', async () => {
  await renderScreen();

  await pressControl('button', /Language/);
  await pressControl('radio', 'Español');

  expect(await screen.findByText('Apariencia')).toBeOnTheScreen();
});

describe('For you choices', () => {
  beforeEach(async () => {
    await renderApp({ initialUrl: 'lowtop://account', preferences: FOR_YOU_CHOICES });
    await pressControl('button', /For you choices/);
  });

  it('shows saved choices in Account', async () => {
    await pressControl('checkbox', 'Vans');
    await pressControl('radio', /Restocks/);

    await pressControl('button', 'Save');

    expect(await screen.findByText('Sneakers · Restocks · 4 brands')).toBeOnTheScreen();
  });

  it('cannot be saved with two brands', async () => {
    await pressControl('checkbox', 'Nike');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('asks before discarding changes', async () => {
    await pressControl('checkbox', 'Vans');

    await pressControl('button', 'Back');
    await pressControl('button', 'Discard');

    expect(await screen.findByText('Sneakers · Deals · 3 brands')).toBeOnTheScreen();
  });
});
