import { Component } from 'react';

/** Renders `renderFallback(error, onRetry)` after a render error, which React itself logs. */
export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    return error ? this.props.renderFallback(error, () => this.setState({ error: null })) : this.props.children;
  }
}
