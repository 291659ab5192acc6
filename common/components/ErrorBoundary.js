import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme.js';
import { EmptyState } from './EmptyState.js';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View style={styles.screen}>
        <EmptyState
          icon="warning-outline"
          tone="negative"
          title="Something went wrong"
          message="Your cards and visits are still saved on this phone."
          action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: spacing.gutter },
});
