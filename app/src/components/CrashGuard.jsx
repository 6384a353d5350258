import {t} from 'i18next';
import {Component} from 'react';
import {StyleSheet} from 'react-native';
import {reloadPage} from '../services/page';
import {colors} from '../theme';
import {Outcome} from './Outcome';

/** Catches an error in drawing, which would otherwise close the app, and offers to draw again. */
export class CrashGuard extends Component {
  state = {hasCrashed: false};

  static getDerivedStateFromError = () => ({hasCrashed: true});

  retry = () => {
    // A part of the browser build that failed to download may be gone, if the server was updated.
    reloadPage();
    this.setState({hasCrashed: false});
  };

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Outcome
        icon="warning-outline"
        title={t('common.crash.title')}
        hint={t('common.crash.message')}
        action={{label: t('common.retry'), onPress: this.retry}}
        style={styles.page}
      />
    );
  }
}

const styles = StyleSheet.create({
  page: {flex: 1, justifyContent: 'center', backgroundColor: colors.page},
});
