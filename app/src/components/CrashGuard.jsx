import {t} from 'i18next';
import {Component} from 'react';
import {StyleSheet, View} from 'react-native';
import {createCrashSender} from '../services/crashes';
import {restartApp} from '../services/restart';
import {watchUncaughtErrors} from '../services/uncaughtErrors';
import {Button} from './Button';
import {Interruption} from './Interruption';

const WELL = {cannotDraw: false, isAsking: false};

/** Tells the server of an error that nothing else caught, and offers to restart. */
export class CrashGuard extends Component {
  state = WELL;
  send = createCrashSender();

  static getDerivedStateFromError = () => ({cannotDraw: true});

  componentDidMount() {
    this.stopWatching = watchUncaughtErrors(error => {
      // A failed request is thrown as plain data, and is no fault of the app.
      if (error instanceof Error && this.send(error)) this.setState({isAsking: true});
    });
  }

  componentDidCatch(error) {
    this.send(error);
  }

  componentWillUnmount() {
    this.stopWatching();
  }

  carryOn = () => this.setState(WELL);

  restart = () => {
    restartApp();
    // For a browser that is offline, and so does not reload.
    this.carryOn();
  };

  render() {
    const {cannotDraw, isAsking} = this.state;
    const offer = (
      <Interruption
        icon="warning-outline"
        title={t('service.crash.title')}
        hint={t('service.crash.hint')}>
        <Button label={t('service.crash.restart')} onPress={this.restart} />
        {!cannotDraw && (
          <Button kind="text" label={t('service.crash.later')} onPress={this.carryOn} />
        )}
      </Interruption>
    );
    if (cannotDraw) return offer;
    // The screens stay behind the offer, with whatever was typed in them. It is no Modal, because
    // iOS cannot present one beside a sheet that is open.
    return (
      <>
        <View aria-hidden={isAsking} collapsable={false} style={styles.screens}>
          {this.props.children}
        </View>
        {isAsking && (
          <View
            aria-modal
            role="dialog"
            aria-label={t('service.crash.title')}
            style={StyleSheet.absoluteFill}>
            {offer}
          </View>
        )}
      </>
    );
  }
}

const styles = StyleSheet.create({
  screens: {flex: 1},
});
