import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Translation } from 'react-i18next';

import { FailureScreen } from '@/components/layout/failure-screen';

type ErrorBoundaryState = { hasError: boolean };

/** React logs the caught error itself. Retry mounts children afresh. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Translation>
        {(t) => (
          <FailureScreen
            title={t('errors.crashTitle')}
            message={t('errors.crash')}
            onRetry={() => this.setState({ hasError: false })}
          />
        )}
      </Translation>
    );
  }
}
