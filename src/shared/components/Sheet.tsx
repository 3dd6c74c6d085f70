import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/services/ServicesContext';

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
export function Sheet({ isOpen, ...panelProps }: SheetProps): ReactElement | null {
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (!isOpen) return null;
  return (
    <Portal>
      <SheetPanel {...panelProps} />
    </Portal>
  );
}

function SheetPanel({
  onClose,
  title,
  snapPoint = '90%',
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const snapPoints = useMemo(
    () => [typeof snapPoint === 'number' ? snapPoint + insets.bottom : snapPoint],
    [snapPoint, insets.bottom],
  );
  useCloseRequests(onClose);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        snapPoints={snapPoints}
        topInset={insets.top}
        enableDynamicSizing={false}
        enablePanDownToClose
        onClose={onClose}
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

function useCloseRequests(onClose: () => void): void {
  const { dialog } = useServices();
  const requestClose = useEffectEvent(onClose);

  useHardwareBack(onClose);
  useEffect(
    () =>
      dialog.subscribe((state, previousState) => {
        if (state.dismissalCount !== previousState.dismissalCount) requestClose();
      }),
    [dialog],
  );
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
