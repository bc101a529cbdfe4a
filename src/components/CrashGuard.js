// Catches an error in rendering, and offers to try again.
import { hide } from 'expo-splash-screen';
import { Component } from 'react';
import { EmptyState } from './EmptyState';

export class CrashGuard extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch() {
    hide();
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your saved palettes and kits are safe."
        actionLabel="Try again"
        onAction={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}
