import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/services/ServicesContext';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { EXIT_DURATION_MS, useExitTransition } from '../hooks/useExitTransition';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { createStyles } from '../theme/createStyles';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  isOpen: boolean;
  /** Called on a swipe down, the backdrop, the close button, Android Back and `dismissAll`. */
  onClose: () => void;
  title: string;
  /** The height, in points above the safe area or as a percentage of the screen. */
  snapPoint?: number | `${number}%`;
  /** Rendered in a portal, so contexts provided below `ThemeProvider` are not available. */
  children: ReactNode;
}

/** Not a native modal, which would draw above the lock screen. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { renderedValue, isExiting, interruptionCount } = useExitTransition(
    props.isOpen ? props : null,
  );
  useEffect(() => {
    if (props.isOpen) Keyboard.dismiss();
  }, [props.isOpen]);

  if (!renderedValue) return null;
  return (
    <Portal key={interruptionCount}>
      {!isExiting && <OpenSheetEffects {...renderedValue} />}
      <SheetPanel {...renderedValue} isOpen={!isExiting} />
    </Portal>
  );
}

function SheetPanel({
  isOpen,
  onClose,
  title,
  snapPoint = '90%',
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const snapPoints = useMemo(
    () => [typeof snapPoint === 'number' ? snapPoint + insets.bottom : snapPoint],
    [snapPoint, insets.bottom],
  );
  const bottomSheet = useRef<BottomSheet>(null);

  useEffect(() => {
    if (!isOpen) bottomSheet.current?.close({ duration: EXIT_DURATION_MS });
  }, [isOpen]);

  return (
    <View
      role="dialog"
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      aria-label={title}
      onAccessibilityEscape={onClose}
      pointerEvents={isOpen ? 'auto' : 'none'}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        ref={bottomSheet}
        snapPoints={snapPoints}
        topInset={insets.top}
        enableDynamicSizing={false}
        enablePanDownToClose
        // A call at the end of the exit could close the next sheet of the same screen.
        onClose={isOpen ? onClose : undefined}
        // By default the sheet is one adjustable element, which hides its content from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backdropComponent={SheetBackdrop}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        style={styles.panel}
      >
        <View style={[styles.body, { paddingBottom: Math.max(keyboardHeight, insets.bottom) }]}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('buttons.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheet>
    </View>
  );
}

/** A component, so that these effects end when the exit animation starts. */
function OpenSheetEffects({ title, onClose }: SheetProps): null {
  const { dialog } = useServices();
  const requestClose = useEffectEvent(onClose);

  useAnnouncement(title);
  useHardwareBack(onClose);
  useEffect(() => dialog.getState().registerSheet(), [dialog]);
  useEffect(
    () =>
      dialog.subscribe((state, previousState) => {
        if (state.dismissalCount !== previousState.dismissalCount) requestClose();
      }),
    [dialog],
  );
  return null;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('controls.dismissSheet')}
      accessibilityHint=""
      style={[props.style, styles.backdrop]}
    />
  );
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  panel: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: { alignItems: 'center', paddingTop: 10, paddingBottom: spacing.xs },
  handleIndicator: {
    width: 40,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  body: { flex: 1, gap: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
}));
