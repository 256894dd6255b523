import { reloadAppAsync } from 'expo';
import { Component } from 'react';
import { Screen } from './Screen';
import { EmptyState } from './States';

/** A calm way out of a screen that threw: `onLeave`, or else starting the app again. */
export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    const { onLeave, children } = this.props;
    if (!this.state.failed) return children;

    const action = onLeave
      ? { title: 'Back to the start', icon: 'home', onPress: onLeave }
      : { title: 'Try again', icon: 'refresh', onPress: () => reloadAppAsync() };
    return (
      <Screen>
        <EmptyState
          title="Something got tangled"
          message="It isn’t anything you did, and every answer so far is saved."
          action={action}
        />
      </Screen>
    );
  }
}
