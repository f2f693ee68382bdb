import { useQueryClient } from '@tanstack/react-query';
import { Component, type PropsWithChildren } from 'react';

import { useServices } from '@/services/ServicesContext';

import { RecoveryScreen } from './RecoveryScreen';

type BoundaryProps = PropsWithChildren<{ onError: (error: Error) => void; onReset: () => void }>;

/** React catches render errors in class components only. */
class Boundary extends Component<BoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  resetError = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  override render() {
    return this.state.hasError ? (
      <RecoveryScreen onRestart={this.resetError} />
    ) : (
      this.props.children
    );
  }
}

/** Reports a render error, and offers a restart without the responses that may have caused it. */
export function ErrorBoundary({ children }: PropsWithChildren) {
  const { crashReporter } = useServices();
  const queryClient = useQueryClient();
  return (
    <Boundary
      onError={(error) => crashReporter.recordError(error)}
      onReset={() => queryClient.clear()}
    >
      {children}
    </Boundary>
  );
}
