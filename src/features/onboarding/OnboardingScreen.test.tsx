import { fireEvent, screen } from '@testing-library/react-native';

import { usePreferencesStore } from '@/stores/preferencesStore';
import { apiStub } from '@test/apiStub';
import { buildPage } from '@test/fixtures';
import { pressAndroidBack } from '@test/phone';
import type { LaunchOptions } from '@test/prepareLaunch';
import { renderApp } from '@test/renderApp';

const launchApp = (options: LaunchOptions = {}) =>
  renderApp({ preferences: { onboardingStatus: 'pending' }, ...options });
const getNextButton = () => screen.getByRole('button', { name: 'Next' });

function answerStep(role: 'radio' | 'checkbox', ...names: (string | RegExp)[]) {
  names.forEach((name) => fireEvent.press(screen.getByRole(role, { name })));
  fireEvent.press(getNextButton());
}

function goToBrandsStep() {
  answerStep('radio', /Sneakers/);
  answerStep('radio', /Deals/);
}

function stubBrands(names: string[]) {
  apiStub.on('get', '/brands', buildPage(names.map((name) => ({ name, productCount: 1 }))));
}

it('keeps Next disabled until a category is picked', async () => {
  await launchApp();

  expect(getNextButton()).toBeDisabled();
});

it('enables Next at the third brand', async () => {
  await launchApp();
  goToBrandsStep();

  answerStep('checkbox', 'Nike', 'Puma');
  expect(getNextButton()).toBeDisabled();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Vans' }));
  expect(getNextButton()).toBeEnabled();
});

it("completes offline, with the locale's country", async () => {
  apiStub.setOffline(true);
  await launchApp({ locale: 'en-GB' });

  goToBrandsStep();
  answerStep('checkbox', 'Nike', 'Puma', 'Vans');
  answerStep('radio', 'EU 43');
  fireEvent.press(screen.getByRole('button', { name: 'Show my offers' }));

  expect(await screen.findByText('New today in EU 43')).toBeOnTheScreen();
  expect(usePreferencesStore.getState()).toMatchObject({
    category: 'sneakers',
    interest: 'deals',
    brands: ['Nike', 'Puma', 'Vans'],
    country: 'GB',
  });
});

it('finds a catalogue brand beyond the first twenty, ignoring accents', async () => {
  stubBrands([...Array.from({ length: 30 }, (_, index) => `Brand ${index}`), 'Stüssy']);
  await launchApp();
  goToBrandsStep();
  await screen.findByRole('button', { name: 'Show all 31 brands' });

  fireEvent.changeText(screen.getByRole('searchbox'), 'stus');

  expect(screen.getByRole('checkbox')).toHaveTextContent('Stüssy');
});

it('goes back one step on Android back, and keeps the answer', async () => {
  await launchApp();
  goToBrandsStep();

  await pressAndroidBack();

  expect(screen.getByRole('radio', { name: /Deals/ })).toBeChecked();
});

it("uses the locale's country when skipped", async () => {
  await launchApp({ locale: 'en-IE' });

  fireEvent.press(screen.getByRole('button', { name: 'Skip' }));

  await screen.findByRole('tab', { name: 'Home' });
  expect(usePreferencesStore.getState()).toMatchObject({
    onboardingStatus: 'skipped',
    country: 'IE',
  });
});
