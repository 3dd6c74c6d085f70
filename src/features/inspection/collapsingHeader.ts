import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { createContext, use, useCallback, useMemo, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import { useIsShortScreen } from '@/shared/hooks/useIsShortScreen';
import { useAppTheme } from '@/shared/theme/useAppTheme';

/**
 * On a short screen the header's details lie over the top of the tab's list and slide away with it.
 * The list keeps its size and position, so the collapse does not feed back into the scroll gesture.
 */
interface HeaderScroll {
  /** The height of the details that collapse; 0 on a tall screen. */
  collapsibleHeight: number;
  setScrollOffset(offset: number): void;
}

export interface CollapsingHeader {
  scroll: HeaderScroll;
  collapsedHeight: SharedValue<number>;
  isCollapsed: boolean;
  setDetailsHeight(height: number): void;
}

export const HeaderScrollContext = createContext<HeaderScroll>({
  collapsibleHeight: 0,
  setScrollOffset() {},
});

export function useCollapsingHeader(): CollapsingHeader {
  const [detailsHeight, setDetailsHeight] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const collapsedHeight = useSharedValue(0);
  const collapsibleHeight = useIsShortScreen() ? detailsHeight : 0;
  const scroll = useMemo(
    () => ({
      collapsibleHeight,
      setScrollOffset(offset: number) {
        const height = Math.min(Math.max(offset, 0), collapsibleHeight);
        collapsedHeight.set(height);
        setIsCollapsed(height > collapsibleHeight / 3);
      },
    }),
    [collapsibleHeight, collapsedHeight],
  );
  return { scroll, collapsedHeight, isCollapsed, setDetailsHeight };
}

type TabScrollProps = Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> & {
  contentContainerStyle: Record<'paddingTop' | 'paddingBottom' | 'paddingHorizontal', number>;
};

/** The props of a tab's scroll view: its margins, and the offset that collapses the header. */
export function useTabScrollProps(): TabScrollProps {
  const { spacing } = useAppTheme();
  const { collapsibleHeight, setScrollOffset } = use(HeaderScrollContext);
  const navigation = useNavigation();
  const offset = useRef(0);
  useFocusEffect(useCallback(() => setScrollOffset(offset.current), [setScrollOffset]));
  return {
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }) {
      offset.current = nativeEvent.contentOffset.y;
      // A fling keeps scrolling the previous tab after a tab switch.
      if (navigation.isFocused()) setScrollOffset(offset.current);
    },
    contentContainerStyle: {
      paddingTop: collapsibleHeight + spacing.md,
      paddingBottom: spacing.lg,
      paddingHorizontal: spacing.lg,
    },
  };
}
