import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useServices } from '@/services/ServicesContext';
import type { DialogRequest } from '@/store/dialogStore';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyles } from '../theme/createStyles';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { toneIcons } from './toneIcons';

const MAX_WIDTH = 380;
const MARGIN = 20;

/** Shows the first dialog of the queue in `services.dialog`. Mount it once. */
export function DialogHost(): ReactElement | null {
  const request = useStore(useServices().dialog, (state) => state.queue[0]);
  if (!request) return null;
  // The portal is mounted with each dialog, which puts it above any open sheet.
  return (
    <Portal key={request.id}>
      <Dialog request={request} />
    </Portal>
  );
}

function Dialog({ request }: { request: DialogRequest }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices().device;
  const { kind, title, message, tone = 'amber', icon = toneIcons[tone] } = request.content;
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = Math.min(MAX_WIDTH, windowSize.width - 2 * MARGIN);
  const maxHeight = windowSize.height - insets.top - insets.bottom - 2 * MARGIN;
  const isError = kind === 'alert' && tone === 'red';

  useAnnouncement(title);
  useEffect(() => {
    Keyboard.dismiss();
    if (isError) haptics.play('error');
  }, [isError, haptics]);

  return (
    <Modal
      visible
      onDismiss={() => request.close(false)}
      overlayAccessibilityLabel={t('controls.dismissDialog')}
      contentContainerStyle={[styles.frame, { width }]}
    >
      <View role="alertdialog" aria-modal aria-label={title} style={{ maxHeight }}>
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
    </Modal>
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
