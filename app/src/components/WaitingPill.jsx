import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {useSelector} from 'react-redux';
import {useSettled} from '../hooks/useSettled';
import {colors, radius, shadows, space} from '../theme';
import {Text} from './Text';

const LONG_ENOUGH_TO_NOTICE = 600;

/** Shows while the server is slow to answer a write, whichever button, menu or dialog began it. */
export function WaitingPill({top}) {
  const {t} = useTranslation();
  const isWaiting = useSelector(state => state.launch.awaitedWrites > 0);
  const hasWaited = useSettled(isWaiting, LONG_ENOUGH_TO_NOTICE);
  if (!isWaiting || !hasWaited) return null;

  return (
    <View role="status" style={[styles.pill, {top: top + space.xs}]}>
      <ActivityIndicator aria-hidden size={14} color={colors.primary} />
      <Text variant="chip">{t('common.waiting')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.ms,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
