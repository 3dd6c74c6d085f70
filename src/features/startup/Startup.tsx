import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';

import { SecureStoreUnavailableError } from '@/services/access/createAccess';
import { useServices } from '@/services/ServicesContext';
import { loadServices, startServices } from '@/services/startServices';
import { useAppFonts } from '@/shared/theme/useAppFonts';

import { FailureScreen } from './FailureScreen';
import type { Failure } from './FailureScreen';

/** Loads and starts the services. The splash screen stays until `children` or a failure is rendered. */
export function Startup({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const areFontsLoaded = useAppFonts();
  // Unlike the mutation's error, this lasts through a retry.
  const [failure, setFailure] = useState<Failure | null>(null);
  const {
    mutate: load,
    isSuccess,
    isPending,
  } = useMutation({
    mutationFn: () => loadServices(services),
    onError: (error) =>
      setFailure(error instanceof SecureStoreUnavailableError ? 'secureStore' : 'database'),
  });
  const hasScreen = areFontsLoaded && (isSuccess || failure !== null);

  useEffect(() => load(), [load]);
  useEffect(() => (isSuccess ? startServices(services) : undefined), [isSuccess, services]);
  useEffect(() => {
    if (hasScreen) services.device.lifecycle.hideSplashScreen();
  }, [hasScreen, services]);

  if (!areFontsLoaded) return null;
  if (isSuccess) return children;
  return (
    failure && <FailureScreen failure={failure} isRetrying={isPending} onRetry={() => load()} />
  );
}
