import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { pressAndroidBack } from '@test/phone';
import { renderWithProviders } from '@test/renderWithProviders';

import { Button } from './Button';
import { Sheet } from './Sheet';

function SheetExample() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet title="Example" isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

async function openSheet() {
  await userEvent.press(screen.getByRole('button', { name: 'Open' }));
  await screen.findByText('Example');
}

const waitUntilClosed = () =>
  waitFor(() => expect(screen.queryByText('Example')).not.toBeOnTheScreen());

test('closes on Android back', async () => {
  await renderWithProviders(<SheetExample />);
  await openSheet();

  await pressAndroidBack();

  await waitUntilClosed();
});

test('opens again after Close', async () => {
  await renderWithProviders(<SheetExample />);
  await openSheet();
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  await waitUntilClosed();

  await openSheet();

  expect(screen.getByText('Example')).toBeOnTheScreen();
});
