import { renderComponent } from '@dev/testing/renderComponent';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './TextField';

test('an error is shown and announced', async () => {
  await renderComponent(<TextField label="Phone" error="Enter a number" />);

  expect(screen.getByRole('alert', { name: 'Enter a number' })).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a number');
});

test('the character count is hidden far from the limit', async () => {
  await renderComponent(<TextField label="Note" value="1234567" maxLength={10} />);

  expect(screen.queryByText('7 of 10')).toBeNull();
});

test('the character count is shown near the limit', async () => {
  await renderComponent(<TextField label="Note" value="12345678" maxLength={10} />);

  expect(screen.getByText('8 of 10')).toBeOnTheScreen();
});
