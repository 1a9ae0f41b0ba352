import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createThemedStyles } from '../../theme';
import { ErrorState } from '../common';

const CrashNotice = ({ onRetry }) => {
  const { t } = useTranslation('app');
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <ErrorState
        title={t('crash.title')}
        message={t('crash.message')}
        onRetry={onRetry}
      />
    </ScrollView>
  );
};

/** Replaces `children` after a render error, and mounts them again on retry. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    return this.state.hasError ? (
      <CrashNotice onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.lg },
}));
