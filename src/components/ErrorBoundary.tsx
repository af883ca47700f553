import { Component, type ReactNode } from 'react';

import type { Logger } from '../platform/Logger';
import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryProps {
  logger: Logger;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.logger.logWarning('A component threw while rendering', error);
  }

  override render(): ReactNode {
    if (this.state.hasFailed) {
      return (
        <FailureScreen
          failure="renderFailure"
          onRetry={() => this.setState({ hasFailed: false })}
        />
      );
    }
    return this.props.children;
  }
}
