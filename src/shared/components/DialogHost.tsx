import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useServices } from '@/services/ServicesContext';
import type { DialogRequest } from '@/store/dialogStore';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useExitTransition } from '../hooks/useExitTransition';
import { createStyles } from '../theme/createStyles';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { toneIcons } from './toneIcons';

const MAX_WIDTH = 380;
const MARGIN = 20;

/** Shows the first dialog of the queue in `services.dialog`. Mount it once. */
export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const request = useStore(useServices().dialog, (state) => state.queue[0] ?? null);
  const { renderedValue: renderedRequest, isExiting } = useExitTransition(request);
  const isMotionReduced = useReducedMotion();
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width - 2 * MARGIN);

  // Paper's modal fades when `visible` changes, and appears at once when it is mounted visible.
  if (isMotionReduced && !request) return null;
  return (
    <Portal>
      <Modal
        visible={request !== null}
        onDismiss={() => request?.close(false)}
        overlayAccessibilityLabel={t('controls.dismissDialog')}
        contentContainerStyle={[styles.frame, { width }]}
      >
        {renderedRequest && (
          <Dialog key={renderedRequest.id} request={renderedRequest} isExiting={isExiting} />
        )}
      </Modal>
    </Portal>
  );
}

interface DialogProps {
  request: DialogRequest;
  isExiting: boolean;
}

function Dialog({ request, isExiting }: DialogProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices().device;
  const { kind, title, message, tone = 'amber', icon = toneIcons[tone] } = request.content;
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - insets.bottom - 2 * MARGIN;
  const isError = kind === 'alert' && tone === 'red';

  useAnnouncement(title);
  useEffect(() => {
    Keyboard.dismiss();
    if (isError) haptics.play('error');
  }, [isError, haptics]);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-hidden={isExiting}
      aria-label={title}
      style={{ maxHeight }}
    >
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <View style={styles.texts}>
          <IconDisc icon={icon} tone={tone} size={60} />
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          {message ? (
            <Text tone="secondary" align="center">
              {message}
            </Text>
          ) : null}
        </View>
        <DialogButtons request={request} />
      </ScrollView>
    </View>
  );
}

function DialogButtons({ request: { content, close } }: { request: DialogRequest }): ReactElement {
  const { t } = useTranslation();
  if (content.kind === 'alert')
    return <Button label={t('buttons.ok')} onPress={() => close(true)} />;

  const {
    confirmLabel,
    cancelLabel = t('buttons.cancel'),
    isDestructive,
    isCancelPrimary,
  } = content;
  const safeVariant = isCancelPrimary ? 'neutral' : 'primary';
  const confirmButton = (
    <Button
      label={confirmLabel}
      variant={isDestructive ? 'destructive' : safeVariant}
      onPress={() => close(true)}
    />
  );
  const cancelButton = (
    <Button
      label={cancelLabel}
      variant={isCancelPrimary ? 'primary' : 'neutral'}
      onPress={() => close(false)}
    />
  );
  return (
    <>
      {isCancelPrimary ? cancelButton : confirmButton}
      {isCancelPrimary ? confirmButton : cancelButton}
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  frame: {
    alignSelf: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  texts: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
}));
