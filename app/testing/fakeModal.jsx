import {Component} from 'react';
import {Platform, View} from 'react-native';

/**
 * On iOS it stays up for a moment after it is hidden, and then reports `onDismiss`. On Android it
 * goes at once, and reports nothing.
 */
export default class Modal extends Component {
  static defaultProps = {visible: true};
  static getDerivedStateFromProps = ({visible}) =>
    visible || Platform.OS === 'android' ? {isPresented: visible} : null;

  state = {isPresented: false};

  componentDidUpdate(before) {
    if (Platform.OS === 'ios' && before.visible && !this.props.visible) {
      setTimeout(() => this.setState({isPresented: false}, this.props.onDismiss));
    }
  }

  render() {
    return this.state.isPresented && <View testID="modal">{this.props.children}</View>;
  }
}
