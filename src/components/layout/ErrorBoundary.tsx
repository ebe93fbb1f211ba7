import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../feedback/EmptyState';
import { Screen } from './Screen';

interface ErrorBoundaryProps extends PropsWithChildren {
  /** Runs before the children are mounted again. */
  onRetry: () => void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  retryRender = () => {
    this.props.onRetry();
    this.setState({ hasFailed: false });
  };

  render() {
    return this.state.hasFailed ? <CrashScreen onRetry={this.retryRender} /> : this.props.children;
  }
}

function CrashScreen({ onRetry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen leading="none">
      <EmptyState
        illustration="shield"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </Screen>
  );
}
