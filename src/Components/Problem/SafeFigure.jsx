import { Component } from 'react';
import { Notice } from '@/Components/Common';
import Figure from '@/Components/Figures/Figure';

/** A figure, or a notice in its place if it can't be drawn, of which `onFail` is told. */
export class SafeFigure extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch() {
    this.props.onFail?.();
  }

  render() {
    const { onFail, ...figure } = this.props;
    if (!this.state.failed) return <Figure {...figure} />;
    return <Notice tone="sky" icon="image-outline" message="This picture can’t be shown." />;
  }
}
