import { Component, type ComponentType, type ReactNode } from 'react';

export interface FallbackProps {
  /** Mounts the boundary's children again. */
  onReset(): void;
}

interface Props {
  Fallback: ComponentType<FallbackProps>;
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

/** Displays `Fallback` after `children` throw while rendering, which would otherwise close the app. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    const { Fallback, children } = this.props;
    return this.state.hasError ? (
      <Fallback onReset={() => this.setState({ hasError: false })} />
    ) : (
      children
    );
  }
}
