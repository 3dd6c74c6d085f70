import { useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/shared/components/Banner';
import { Card } from '@/shared/components/Card';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Text } from '@/shared/components/Text';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useHardwareBack } from '@/shared/hooks/useHardwareBack';
import { createStyles } from '@/shared/theme/createStyles';
import type { SignOutReason } from '@/store/sessionStore';

import { CodeForm } from './CodeForm';
import { PhoneForm } from './PhoneForm';
import { SignInHeader } from './SignInHeader';
import { useSignIn } from './useSignIn';

/** Keeps the error and the button under the focused field above the keyboard. */
const KEYBOARD_OFFSET = 170;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { access, session: sessionStore } = useServices();
  const { session, signOutReason, signedOutPhone } = useStore(sessionStore);
  const signIn = useSignIn();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const codeRequest = signIn.step === 'code' ? signIn.codeRequest : null;
  // With a session, this screen was opened by "Forgot PIN".
  const returnToPin = session ? access.cancelPinReset : undefined;
  const reason = session ? 'pinReset' : signOutReason;
  const knownPhone = session?.phone ?? (reason === 'requested' ? null : signedOutPhone);

  useHardwareBack(
    codeRequest ? () => signIn.openStep('phone') : (returnToPin ?? BackHandler.exitApp),
  );

  function revealError(): void {
    if (signIn.error) scrollView.current?.scrollToEnd();
  }

  return (
    <Screen variant="gradient">
      <ScrollContent
        ref={scrollView}
        onContentSizeChange={revealError}
        bottomOffset={KEYBOARD_OFFSET}
        contentContainerStyle={styles.content}
      >
        <SignInHeader onBack={returnToPin} />
        <Card style={styles.card}>
          <Text role="heading" variant="title">
            {t(codeRequest ? 'code.title' : 'phone.title')}
          </Text>
          {codeRequest ? (
            <CodeForm key={codeRequest.sentCount} signIn={signIn} codeRequest={codeRequest} />
          ) : (
            <>
              {reason ? (
                <ReasonBanner reason={reason} />
              ) : (
                <Text tone="secondary">{t('phone.hint')}</Text>
              )}
              <PhoneForm signIn={signIn} initialPhone={signIn.codeRequest?.phone ?? knownPhone} />
            </>
          )}
        </Card>
      </ScrollContent>
    </Screen>
  );
}

function ReasonBanner({ reason }: { reason: SignOutReason | 'pinReset' }): ReactElement {
  const { t } = useTranslation('auth');
  const title = t(`reasons.${reason}.title`);
  const isChosenByUser = reason === 'requested' || reason === 'pinReset';
  useAnnouncement(title);
  return (
    <Banner
      tone={isChosenByUser ? 'blue' : 'amber'}
      title={title}
      message={t(`reasons.${reason}.message`)}
    />
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  content: { gap: spacing.lg },
  card: { gap: spacing.lg, padding: 20, borderRadius: radii.sheet },
}));
