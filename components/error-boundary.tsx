import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';

type ErrorBoundaryProps = {
  /** Replaces the whole-screen message. */
  fallback?: ReactNode;
  children: ReactNode;
};
type ErrorBoundaryState = { hasError: boolean };

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    if (this.props.fallback) return this.props.fallback;
    return (
      <View className="flex-1 bg-background">
        <EmptyState
          icon="film-outline"
          title="Something went wrong"
          message="Setfolk ran into a problem. Your drafts are safe."
          action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
        />
      </View>
    );
  }
}
