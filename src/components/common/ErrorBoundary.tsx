import { Component, type ContextType, type ReactNode } from 'react';
import { ServicesContext } from '../../context/ServicesContext';

interface ErrorBoundaryProps {
  /** `resetError` mounts `children` again. */
  renderFallback: (resetError: () => void) => ReactNode;
  children: ReactNode;
}

/** Sentry's own boundary is not used, because importing it would evaluate the whole SDK at launch. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  static override contextType = ServicesContext;
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    const services = this.context as ContextType<typeof ServicesContext>;
    services?.crashReporter?.reportError(error);
  }

  override render() {
    const { renderFallback, children } = this.props;
    return this.state.hasError ? renderFallback(() => this.setState({ hasError: false })) : children;
  }
}
