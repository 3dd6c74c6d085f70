import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import type { AppTheme } from './themes';
import { useAppTheme } from './useAppTheme';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook for the styles of the current theme. `buildStyles` runs once per theme. */
export function createStyles<const Styles extends NamedStyles>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<AppTheme, Styles>();

  function getStyles(theme: AppTheme): Styles {
    const styles = stylesByTheme.get(theme) ?? buildStyles(theme);
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useAppTheme());
  };
}
