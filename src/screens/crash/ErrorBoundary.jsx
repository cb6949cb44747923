import { Component } from 'react';

import { PlatformContext } from '../../hooks/useAdapters';
import CrashScreen from './CrashScreen';

/** Reports a render error and shows the recovery screen, which remounts `children`. */
class ErrorBoundary extends Component {
  static contextType = PlatformContext;

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  state = { hasError: false };

  componentDidCatch(error) {
    this.context.adapters.crashReports.reportError(error);
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;
