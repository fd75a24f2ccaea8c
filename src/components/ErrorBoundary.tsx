import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { i18n } from '../i18n/i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that threw while rendering with a screen that mounts it again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;

    return (
      <View className="flex-1 p-4">
        <EmptyState
          artwork="connectionError"
          tone="info"
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
        >
          <Button
            label={i18n.t('common.tryAgain')}
            onPress={() => this.setState({ hasError: false })}
          />
        </EmptyState>
      </View>
    );
  }
}
