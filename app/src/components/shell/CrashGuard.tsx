import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { messageOf } from '../../api/failures';
import { Interruption } from './Interruption';

const Crashed = ({ error, resetErrorBoundary }: FallbackProps) => (
  <Interruption
    icon="alert-triangle"
    title="Something went wrong"
    detail={`Your photos and notes are safe, and uploads carry on.\n\n${messageOf(error)}`}
    action="Try again"
    onPress={resetErrorBoundary}
  />
);

export const CrashGuard = ({ children }: { children: ReactNode }) => (
  <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
);
