import { renderComponent } from '@dev/testing/renderComponent';
import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { EXIT_DURATION_MS } from '../hooks/useExitTransition';
import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';
import { Text } from './Text';

function OpenSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <SheetHost>
      <Text>Overview</Text>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Station">
        <Text>Taiga depot</Text>
      </Sheet>
    </SheetHost>
  );
}

async function renderOpenSheet() {
  const app = await renderComponent(<OpenSheet />);
  await screen.findByText('Taiga depot');
  return app;
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.mocked(useReducedMotion).mockReturnValue(true);
  jest.useRealTimers();
});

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

test('a screen reader reaches the screen under a sheet only after the sheet closes', async () => {
  await renderOpenSheet();
  expect(screen.queryByText('Overview')).toBeNull();

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByText('Overview')).toBeVisible();
});

test('a closing sheet stays mounted, hidden from screen readers, until its exit ends', async () => {
  jest.useFakeTimers();
  jest.mocked(useReducedMotion).mockReturnValue(false);
  const { services } = await renderOpenSheet();

  await act(() => services.dialog.getState().dismissAll());
  expect(screen.queryByText('Taiga depot')).toBeNull();
  expect(screen.getByText('Taiga depot', { includeHiddenElements: true })).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTime(EXIT_DURATION_MS));
  expect(screen.queryByText('Taiga depot', { includeHiddenElements: true })).toBeNull();
});
