import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { FallbackProps } from 'react-error-boundary';

import { clearResumeRecord } from '@/navigation/resumeRecord';
import { useServices } from '@/services/ServicesContext';

import { FailureScreen } from './FailureScreen';

/** Catches a render error. It clears the resume record, which would reopen the screen that crashed. */
export function CrashBoundary({ children }: PropsWithChildren): ReactElement {
  const { repositories, session, dialog } = useServices();

  function handleError(): void {
    dialog.getState().dismissAll();
    const user = session.getState().session?.user;
    // After a failed write the same crash shows this screen again, and the write is repeated.
    if (user) clearResumeRecord(repositories, user.id).catch(() => undefined);
  }

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
}

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return <FailureScreen failure="crash" onRetry={() => resetErrorBoundary()} />;
}
