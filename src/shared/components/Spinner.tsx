import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useContentColor, type ContentTone } from '../theme/useContentColor';

interface SpinnerProps {
  size?: 'small' | 'large';
  tone?: ContentTone;
}

/** Hidden from screen readers: the text or control beside it names the activity. */
export function Spinner({ size = 'small', tone = 'green' }: SpinnerProps): ReactElement {
  return <ActivityIndicator size={size} color={useContentColor(tone)} aria-hidden />;
}
