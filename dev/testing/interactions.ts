import { jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

/** Advances Jest's fake timers, lets the work that they start run, and renders the result. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function pressRadio(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}
