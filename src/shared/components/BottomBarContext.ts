import { createContext } from 'react';

interface BottomBarLayout {
  /** The height of the screen's `BottomBar` with its safe-area padding, or 0 without one. */
  height: number;
  setHeight(height: number): void;
}

export const BottomBarContext = createContext<BottomBarLayout>({ height: 0, setHeight() {} });
