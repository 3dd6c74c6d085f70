import { renderComponent } from '@dev/testing/renderComponent';
import { screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Send" isLoading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Send', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
