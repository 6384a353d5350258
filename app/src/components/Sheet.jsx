import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Platform, StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {singleTap} from '../services/singleTap';
import {colors, radius, sizes, space} from '../theme';
import {RoundButton} from './RoundButton';
import {Scroll} from './Scroll';
import {Text} from './Text';
import {ToastHost} from './ToastHost';

// `onModalHide` comes while iOS still presents the sheet, and Android has no `onDismiss`.
const CLOSED = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

/**
 * A sheet from the bottom. `action` stands beside the title and `footer` below the scrolling part.
 * iOS shows one modal at a time, so open the next sheet or dialog from `onClosed`.
 */
export function Sheet({visible, title, action, footer, onClose, onClosed, children}) {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();

  return (
    <Modal
      aria-label={title}
      isVisible={visible}
      backdropOpacity={0.5}
      animationInTiming={220}
      animationOutTiming={180}
      backdropTransitionOutTiming={180}
      statusBarTranslucent
      navigationBarTranslucent
      onBackdropPress={singleTap(onClose)}
      onBackButtonPress={onClose}
      {...{[CLOSED]: onClosed}}
      style={styles.modal}>
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, {paddingTop: top + space.xl}]}>
        <View style={[styles.sheet, {paddingBottom: bottom + space.md}]}>
          <View style={styles.top}>
            <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {action}
            <RoundButton kind="plain" icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <Scroll contentStyle={styles.content}>{children}</Scroll>
          {footer && <View style={styles.content}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      {visible && <ToastHost />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: {margin: 0},
  frame: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    width: '100%',
    maxWidth: sizes.column,
    flexShrink: 1,
    alignSelf: 'center',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.white,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.ms,
    paddingLeft: 20,
    paddingRight: space.sm,
  },
  title: {flex: 1},
  content: {gap: space.md, paddingHorizontal: 20, paddingTop: space.sm, paddingBottom: space.sm},
});
