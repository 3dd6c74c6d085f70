import { act, renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { EXIT_DURATION_MS, useExitTransition } from './useExitTransition';

jest.useFakeTimers();

async function startExit(isMotionReduced: boolean) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  const hook = await renderHook(useExitTransition<string>, { initialProps: 'first' });
  await hook.rerender(null);
  return hook;
}

test('the last value is kept during the exit', async () => {
  const { result } = await startExit(false);

  expect(result.current).toMatchObject({ renderedValue: 'first', isExiting: true });
});

test('reduced motion skips the exit', async () => {
  const { result } = await startExit(true);

  expect(result.current).toMatchObject({ renderedValue: null, isExiting: false });
});

test('a value that interrupts the exit outlasts its timer', async () => {
  const { result, rerender } = await startExit(false);

  await rerender('second');
  await act(() => jest.advanceTimersByTime(EXIT_DURATION_MS));

  expect(result.current).toEqual({
    renderedValue: 'second',
    isExiting: false,
    interruptionCount: 1,
  });
});
