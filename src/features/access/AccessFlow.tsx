import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SignInScreen } from '@/features/auth/SignInScreen';
import { LocationGateScreen } from '@/features/locationGate/LocationGateScreen';
import { useIsLocationBlocked } from '@/features/locationGate/useLocationGate';
import { PinSetupScreen } from '@/features/pin/PinSetupScreen';
import { UnlockScreen } from '@/features/pin/UnlockScreen';
import { ReleaseNotesScreen } from '@/features/releaseNotes/ReleaseNotesScreen';
import { useReleaseNotesPrompt } from '@/features/releaseNotes/useReleaseNotes';
import { useServices } from '@/services/ServicesContext';
import { CurrentUserContext } from '@/shared/hooks/useCurrentUser';

import { OverlayHost } from './OverlayHost';
import { useAccessStep } from './useAccessStep';
import type { AccessStep } from './useAccessStep';

/** Puts sign-in, the PIN, the release notes and the location gate before `children`, in that order. */
export function AccessFlow({ children }: PropsWithChildren): ReactElement {
  const user = useStore(useServices().session, (state) => state.session?.user);
  const step = useAccessStep();
  return (
    <>
      {user && (
        <CurrentUserContext key={user.id} value={user}>
          <UserGates step={step}>{children}</UserGates>
        </CurrentUserContext>
      )}
      {/* Outside the user's tree, because the session can end or change during a PIN reset. */}
      {step === 'signIn' && (
        <View style={StyleSheet.absoluteFill}>
          <SignInScreen />
        </View>
      )}
    </>
  );
}

function UserGates({ step, children }: PropsWithChildren<{ step: AccessStep }>): ReactElement {
  const releaseNotes = useReleaseNotesPrompt(step === 'unlocked');
  const isLocationBlocked = useIsLocationBlocked();

  function renderOverlay(): ReactNode {
    if (step === 'signIn') return null;
    if (step === 'pinSetup') return <PinSetupScreen />;
    if (step === 'pinEntry') return <UnlockScreen />;
    if (releaseNotes.items)
      return <ReleaseNotesScreen items={releaseNotes.items} onClose={releaseNotes.dismiss} />;
    return isLocationBlocked ? <LocationGateScreen /> : null;
  }

  const overlay = renderOverlay();
  return (
    <OverlayHost isBlocked={step === 'signIn' || overlay !== null} overlay={overlay}>
      {children}
    </OverlayHost>
  );
}
