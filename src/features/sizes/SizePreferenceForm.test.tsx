import { fireEvent, screen } from '@testing-library/react-native';

import { usePreferencesStore } from '@/stores/preferencesStore';
import { renderWithProviders } from '@test/renderWithProviders';

import { SizePreferenceForm } from './SizePreferenceForm';

const pressRadios = (...names: string[]) =>
  names.forEach((name) => fireEvent.press(screen.getByRole('radio', { name })));

beforeEach(() => renderWithProviders(<SizePreferenceForm />, { preferences: { size: '42' } }));

it('saves the system, the gender and the value together', () => {
  pressRadios('US', 'Women', 'US 8');

  expect(usePreferencesStore.getState()).toMatchObject({
    sizeSystem: 'US',
    sizeGender: 'women',
    size: '8',
  });
});

it('keeps the stored size while another system is only browsed', () => {
  pressRadios('UK');

  expect(usePreferencesStore.getState()).toMatchObject({ sizeSystem: 'EU', size: '42' });
  expect(screen.getByText("Your size stays men's EU 42 until you pick another.")).toBeOnTheScreen();
});

it('keeps the number when only the gender changes', () => {
  pressRadios('Women');

  expect(usePreferencesStore.getState()).toMatchObject({ sizeGender: 'women', size: '42' });
});

it('saves a clothing size apart from the shoe size', () => {
  pressRadios('XL');

  expect(usePreferencesStore.getState()).toMatchObject({ clothingSize: 'XL', size: '42' });
});
