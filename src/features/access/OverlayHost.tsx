import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/services/ServicesContext';
import { DialogHost } from '@/shared/components/DialogHost';
import { useDialog } from '@/shared/hooks/useDialog';

interface OverlayHostProps {
  /** While true, `children` can be neither seen, touched nor reached by a screen reader. */
  isBlocked: boolean;
  overlay: ReactNode;
  /** First mounted when `isBlocked` is false, and then kept mounted so that editors keep their state. */
  children: ReactNode;
}

export function OverlayHost({ isBlocked, overlay, children }: OverlayHostProps): ReactElement {
  const { dismissAll } = useDialog();
  const hasDialog = useStore(useServices().dialog, (state) => state.queue.length > 0);
  const [isContentMounted, setIsContentMounted] = useState(false);
  if (!isBlocked && !isContentMounted) setIsContentMounted(true);

  useEffect(() => {
    if (!isBlocked || !isContentMounted) return;
    Keyboard.dismiss();
    dismissAll();
  }, [isBlocked, isContentMounted, dismissAll]);

  return (
    <>
      {/* Not collapsable, or a change of its style would recreate the native views inside. */}
      <View
        collapsable={false}
        aria-hidden={isBlocked || hasDialog}
        style={[styles.content, isBlocked && styles.blockedContent]}
      >
        {isContentMounted && children}
      </View>
      {overlay ? <View style={StyleSheet.absoluteFill}>{overlay}</View> : null}
      {/* Dialogs draw above everything, so one that is requested meanwhile waits in its queue. */}
      {!isBlocked && <DialogHost />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  blockedContent: { opacity: 0, pointerEvents: 'none' },
});
