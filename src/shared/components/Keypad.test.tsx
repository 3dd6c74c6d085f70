import { renderComponent } from '@dev/testing/renderComponent';
import { screen, userEvent } from '@testing-library/react-native';

import { Keypad } from './Keypad';

test('a key reports its digit with haptic feedback', async () => {
  const onDigit = jest.fn();
  const { device } = await renderComponent(<Keypad onDigit={onDigit} onBackspace={jest.fn()} />);

  await userEvent.press(screen.getByRole('button', { name: '7' }));

  expect(onDigit).toHaveBeenCalledWith('7');
  expect(device.haptics.playedFeedback).toEqual(['selection']);
});

test('a long press on backspace clears the input', async () => {
  const onClear = jest.fn();
  await renderComponent(<Keypad onDigit={jest.fn()} onBackspace={jest.fn()} onClear={onClear} />);

  await userEvent.longPress(screen.getByRole('button', { name: 'Delete last digit' }));

  expect(onClear).toHaveBeenCalledTimes(1);
});
