import {Component} from 'react';
import {View} from 'react-native';

/** As on iOS, it stays up for a moment after it is hidden, and then reports `onDismiss`. */
export default class Modal extends Component {
  static defaultProps = {visible: true};
  static getDerivedStateFromProps = ({visible}) => (visible ? {isPresented: true} : null);

  state = {isPresented: false};

  componentDidUpdate(before) {
    if (before.visible && !this.props.visible) {
      setTimeout(() => this.setState({isPresented: false}, this.props.onDismiss));
    }
  }

  render() {
    return this.state.isPresented && <View testID="modal">{this.props.children}</View>;
  }
}
