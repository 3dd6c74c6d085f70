import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import { requestSmsCode, verifySmsCode } from '@/shared/api/authApi';

import { convertSignInError } from './signInErrors';
import type { SignInError } from './signInErrors';

/** The latest code that the server may hold for `phone`. */
export interface CodeRequest {
  phone: string;
  /** The monotonic time from which the server sends another code. */
  resendAt: number;
  /** The number of codes sent. It resets the code field. */
  sentCount: number;
}

export interface SignIn {
  step: 'phone' | 'code';
  codeRequest: CodeRequest | null;
  error: SignInError | null;
  isRequesting: boolean;
  isVerifying: boolean;
  requestCode(phone: string): void;
  verifyCode(phone: string, code: string): void;
  openStep(step: 'phone' | 'code'): void;
  clearError(): void;
}

export function useSignIn(): SignIn {
  const { http, access, device } = useServices();
  const [step, setStep] = useState<SignIn['step']>('phone');
  const [codeRequest, setCodeRequest] = useState<CodeRequest | null>(null);
  const [error, setError] = useState<SignInError | null>(null);

  function updateCodeRequest(phone: string, resendAfterSeconds: number, addedCount: number): void {
    const resendAt = device.clock.getMonotonicTime() + resendAfterSeconds * 1000;
    setCodeRequest((previous) => ({
      phone,
      resendAt,
      sentCount: (previous?.sentCount ?? 0) + addedCount,
    }));
  }

  function showError(cause: Error, phone: string): void {
    const signInError = convertSignInError(cause);
    if (signInError.kind === 'tooManyAttempts')
      updateCodeRequest(phone, signInError.retryAfterSeconds ?? 0, 0);
    device.haptics.play('error');
    setError(signInError);
  }

  function openStep(nextStep: SignIn['step']): void {
    setError(null);
    setStep(nextStep);
  }

  const request = useMutation({
    mutationFn: (phone: string) => requestSmsCode(http, phone),
    onMutate: () => setError(null),
    onError: showError,
    onSuccess({ resendAfterSeconds }, phone) {
      updateCodeRequest(phone, resendAfterSeconds, 1);
      openStep('code');
    },
  });

  const verification = useMutation({
    async mutationFn({ phone, code }: { phone: string; code: string }) {
      await access.signIn({ ...(await verifySmsCode(http, phone, code)), phone });
    },
    onMutate: () => setError(null),
    onError: (cause, { phone }) => showError(cause, phone),
    onSuccess: () => device.haptics.play('success'),
  });

  function requestCode(phone: string): void {
    // The same number again, after "Change": its code is still on the way.
    const hasPendingCode =
      codeRequest?.phone === phone &&
      codeRequest.sentCount > 0 &&
      codeRequest.resendAt > device.clock.getMonotonicTime();
    if (hasPendingCode) openStep('code');
    else if (!request.isPending) request.mutate(phone);
  }

  return {
    step,
    codeRequest,
    error,
    isRequesting: request.isPending,
    isVerifying: verification.isPending,
    requestCode,
    verifyCode(phone, code) {
      if (!verification.isPending) verification.mutate({ phone, code });
    },
    openStep,
    clearError: () => setError(null),
  };
}
