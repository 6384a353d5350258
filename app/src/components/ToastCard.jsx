import {SECOND} from '@local-plans/core/time';
import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useNow} from '../hooks/useNow';
import {dismissToast, wordWait} from '../services/toasts';
import {colors, radius, shadows, sizes, space} from '../theme';
import {Icon} from './Icon';
import {Tap} from './Tap';
import {Text} from './Text';

const ICONS = {success: 'checkmark-circle', error: 'alert-circle', info: 'information-circle'};

export function ToastCard({tone, text, until, onPress}) {
  const now = useNow({step: SECOND});
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);

  function press() {
    dismissToast();
    onPress?.();
  }

  return (
    <View role="alert" style={styles.frame}>
      <Tap onPress={press} style={styles.card}>
        <Icon name={ICONS[tone]} size={22} color={tone} />
        <Text variant="label" style={styles.text}>
          {text}
          {until && (
            <Text
              variant="link"
              aria-live="off">{`\n${wordWait(Math.max(1, Math.ceil((until - now) / SECOND)))}`}</Text>
          )}
        </Text>
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {width: '100%', maxWidth: sizes.column, paddingHorizontal: space.md},
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
  },
  text: {flex: 1},
});
