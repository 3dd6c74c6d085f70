import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** The duration of the fade of Paper's modal. */
export const EXIT_DURATION_MS = 220;

interface ExitTransition<Value> {
  renderedValue: Value | null;
  isExiting: boolean;
  /** Increases when a value arrives during an exit. As a `key`, it discards that exit. */
  interruptionCount: number;
}

/**
 * Keeps the last `value` for `EXIT_DURATION_MS` after it becomes null, unless the phone asks for
 * reduced motion. `value` must keep its identity when the component renders again for its own state.
 */
export function useExitTransition<Value>(value: Value | null): ExitTransition<Value> {
  const isMotionReduced = useReducedMotion();
  const [state, setState] = useState<ExitTransition<Value>>({
    renderedValue: value,
    isExiting: false,
    interruptionCount: 0,
  });
  const { renderedValue, isExiting, interruptionCount } = state;

  if (value === null && !isMotionReduced) {
    if (renderedValue !== null && !isExiting) setState({ ...state, isExiting: true });
  } else if (value !== renderedValue || isExiting) {
    setState({
      renderedValue: value,
      isExiting: false,
      interruptionCount: interruptionCount + Number(isExiting),
    });
  }

  useEffect(() => {
    if (!isExiting) return undefined;
    const timer = setTimeout(
      () => setState((previous) => ({ ...previous, renderedValue: null, isExiting: false })),
      EXIT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isExiting]);

  return state;
}
