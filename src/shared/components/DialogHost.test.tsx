import { renderComponent } from '@dev/testing/renderComponent';
import { act, screen, userEvent } from '@testing-library/react-native';

import { showWriteFailure } from '@/services/showWriteFailure';

import { DialogHost } from './DialogHost';

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s answers a confirmation with %p', async (name, expected) => {
  const { services } = await renderComponent(<DialogHost />);
  const onAnswer = jest.fn();
  await act(() => {
    void services.dialog
      .getState()
      .confirm({ title: 'Delete the photo?', confirmLabel: 'Delete' })
      .then(onAnswer);
  });

  await userEvent.press(screen.getByRole('button', { name }));

  expect(onAnswer).toHaveBeenCalledWith(expected);
});

test('closing an alert shows the next one', async () => {
  const { services } = await renderComponent(<DialogHost />);
  await act(() => {
    void services.dialog.getState().alert({ title: 'First' });
    void services.dialog.getState().alert({ title: 'Second' });
  });

  await userEvent.press(screen.getByRole('button', { name: 'OK' }));

  expect(screen.getByRole('heading')).toHaveTextContent('Second');
});

test('a write failure plays the error feedback once', async () => {
  const { device, services } = await renderComponent(<DialogHost />);

  await act(() => showWriteFailure(services, new Error('ENOSPC')));

  expect(device.haptics.playedFeedback).toEqual(['error']);
});
