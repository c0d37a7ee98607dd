import {Component, type PropsWithChildren} from 'react';
import {commonText} from '../../locales';
import {Blank} from './Blank';

/** Keeps a crash in one screen from taking the rest of the app with it. */
export class ErrorBoundary extends Component<PropsWithChildren, {hasCrashed: boolean}> {
  override state = {hasCrashed: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  override render() {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <Blank
        icon="alert-octagon"
        title={commonText('state.crashed.title')}
        hint={commonText('state.crashed.hint')}
        action={{label: commonText('retry'), onPress: () => this.setState({hasCrashed: false})}}
      />
    );
  }
}
