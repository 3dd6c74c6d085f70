import { createContext, use, useCallback, useImperativeHandle, useRef } from 'react';
import type { ComponentRef, PropsWithChildren, ReactElement, RefObject } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ScrollContent } from '@/shared/components/ScrollContent';
import { useAppTheme } from '@/shared/theme/useAppTheme';

type ViewInstance = ComponentRef<typeof View>;

const ScrollToViewContext = createContext<(view: ViewInstance | null) => void>(() => undefined);

interface FormScrollViewProps extends PropsWithChildren {
  ref: RefObject<KeyboardAwareScrollViewRef | null>;
}

/** The scrolling body of a form whose fields are wrapped in `ScrollTarget`s. */
export function FormScrollView({ ref: scrollView, children }: FormScrollViewProps): ReactElement {
  const { spacing } = useAppTheme();
  const content = useRef<ViewInstance>(null);
  const scrollToView = useCallback(
    (view: ViewInstance | null) => {
      if (!content.current) return;
      view?.measureLayout(content.current, (_x, y) => scrollView.current?.scrollTo({ y }));
    },
    [scrollView],
  );
  return (
    <ScrollContent ref={scrollView}>
      <View ref={content} collapsable={false} style={{ gap: spacing.md }}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollContent>
  );
}

interface ScrollTargetProps extends PropsWithChildren {
  /** The form focuses its first invalid field through this ref. Focusing scrolls, with no keyboard. */
  ref: RefCallBack;
}

export function ScrollTarget({ ref, children }: ScrollTargetProps): ReactElement {
  const scrollToView = use(ScrollToViewContext);
  const view = useRef<ViewInstance>(null);
  useImperativeHandle(ref, () => ({ focus: () => scrollToView(view.current) }), [scrollToView]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}
