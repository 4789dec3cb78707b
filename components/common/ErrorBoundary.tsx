import { Component } from 'react';
import type { ReactNode } from 'react';

type Props = {
  children: ReactNode;
  renderFallback: (retry: () => void) => ReactNode;
  onError?: (error: Error) => void;
};
type State = { hasFailed: boolean };

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onError?.(error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return this.props.renderFallback(() => this.setState({ hasFailed: false }));
  }
}
