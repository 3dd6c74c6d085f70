import { renderComponent } from '@dev/testing/renderComponent';
import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { Sheet } from './Sheet';
import { Text } from './Text';

function OpenSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Station">
      <Text>Taiga depot</Text>
    </Sheet>
  );
}

async function renderOpenSheet() {
  const app = await renderComponent(<OpenSheet />);
  await screen.findByText('Taiga depot');
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('the close button closes the sheet', async () => {
  await renderOpenSheet();

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByText('Taiga depot')).toBeNull();
});

test('Android Back closes the sheet', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderOpenSheet();
  const handleBackPress = addEventListener.mock.lastCall?.[1] as () => boolean;

  await act(() => handleBackPress());

  expect(screen.queryByText('Taiga depot')).toBeNull();
});

test('dismissAll closes the sheet', async () => {
  const { services } = await renderOpenSheet();

  await act(() => services.dialog.getState().dismissAll());

  expect(screen.queryByText('Taiga depot')).toBeNull();
});
