import { AccessibilityInfo, Platform } from 'react-native';

import { renderWithProviders } from '@test/renderWithProviders';

import { TextField } from './TextField';

test('announces an error where the platform has no live regions', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  await renderWithProviders(<TextField label="Code" error="Enter a code" />);

  expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [['Enter a code']] : []);
});
