import { renderComponent } from '@dev/testing/renderComponent';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { DigitBoxes } from './DigitBoxes';

test('pasted text is reduced to as many digits as there are boxes', async () => {
  const onChangeText = jest.fn();
  await renderComponent(
    <DigitBoxes label="Code" value="" length={6} onChangeText={onChangeText} />,
  );

  await userEvent.paste(screen.getByLabelText('Code'), 'Code: 481 207, valid for 5 minutes');

  expect(onChangeText).toHaveBeenLastCalledWith('481207');
});

test('a complete code that autofill appends replaces the typed digits', async () => {
  const onChangeText = jest.fn();
  await renderComponent(
    <DigitBoxes label="Code" value="48" length={6} onChangeText={onChangeText} />,
  );

  await fireEvent.changeText(screen.getByLabelText('Code'), '48481207');

  expect(onChangeText).toHaveBeenLastCalledWith('481207');
});

test('a screen reader reads the digits one by one', async () => {
  await renderComponent(<DigitBoxes label="Car number" value="624" length={8} />);

  expect(screen.getByLabelText('Car number 6 2 4')).toBeOnTheScreen();
});
