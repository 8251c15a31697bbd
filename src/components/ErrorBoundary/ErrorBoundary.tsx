import { Component, type ReactNode } from 'react';
import { SECOND_MS } from '../../domain/time';
import { ErrorScreen } from './ErrorScreen';

/** A second error within this interval would repeat if retried unattended. */
const MIN_RETRY_INTERVAL_MS = 10 * SECOND_MS;

type ErrorBoundaryProps = { children: ReactNode };

/**
 * Mounts its children again after a render error. The session lives in the
 * store above, so a stage with nobody beside it recovers by itself.
 */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasError: boolean }
> {
  state = { hasError: false };
  private lastErrorAt = -Infinity;

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    const now = Date.now();
    if (now - this.lastErrorAt >= MIN_RETRY_INTERVAL_MS) this.clearError();
    this.lastErrorAt = now;
  }

  private clearError = () => this.setState({ hasError: false });

  render() {
    return this.state.hasError ? (
      <ErrorScreen onRetry={this.clearError} />
    ) : (
      this.props.children
    );
  }
}
