import { Component, type ReactNode } from 'react';
import { toError } from '../../domain/errors';
import { i18n } from '../../i18n';
import { ErrorScreen } from './ErrorScreen';

interface ErrorBoundaryProps {
  onError?(): void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  error: Error | null;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(thrownValue: unknown): ErrorBoundaryState {
    return { error: toError(thrownValue) };
  }

  componentDidCatch(): void {
    this.props.onError?.();
  }

  render(): ReactNode {
    if (this.state.error === null) {
      return this.props.children;
    }
    return (
      <ErrorScreen
        title={i18n.t('errors.crash.title')}
        message={i18n.t('errors.crash.message')}
        error={this.state.error}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}
