import {isPlanOver} from '@local-plans/core/planRules';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {RoundButton} from '../../components/RoundButton';
import {useBottomSpace} from '../../hooks/useBottomSpace';
import {selectUser} from '../../store/session';
import {colors, radius, shadows, sizes, space} from '../../theme';
import {JoinButton} from './JoinButton';
import {isOutsider, signUpStep} from './signUpState';

/** What a scrolling page leaves free for the bar. */
export const ACTION_BAR_SPACE = 104;

/** One main button: to sign up, else the chat, or on the organizer's finished plan to repeat it. */
export function ActionBar({plan, now}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const bottom = Math.max(useBottomSpace(), 20);
  const user = useSelector(selectUser);
  const step = signUpStep(plan, user, now);
  const hasChat = !isOutsider(plan);
  if (!step && !hasChat) return null;

  const chat = {
    icon: 'chatbubble-outline',
    label: t('plans.openChat'),
    onPress: () => navigation.navigate('Chat', {planId: plan.id}),
  };
  const repeat = {
    icon: 'repeat',
    label: t('plans.repeat'),
    onPress: () => navigation.navigate('PlanForm', {repeatOf: plan.id}),
  };
  const main = {kind: 'light', pill: true, style: styles.main};
  const quiet = {kind: 'solid', pill: true, style: styles.quiet};

  const canRepeat = plan.organizerId === user?.id && !plan.removedByModerator;
  const isRepeatMain = canRepeat && isPlanOver(plan, now);
  const isChatMain = !isRepeatMain && (!step || step === 'leave');

  return (
    <View style={[styles.bar, {bottom}]}>
      {hasChat &&
        (isChatMain ? (
          <Button {...chat} {...main} />
        ) : (
          <RoundButton {...chat} style={styles.chat} />
        ))}
      {step && <JoinButton plan={plan} {...main} leaveLook={quiet} />}
      {canRepeat && <Button {...repeat} {...(isRepeatMain ? main : quiet)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: space.md,
    left: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.panel,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  chat: {width: sizes.control, height: sizes.control, backgroundColor: colors.raised},
  main: {flex: 1, minHeight: sizes.control, paddingHorizontal: space.ms},
  quiet: {minHeight: sizes.control, paddingHorizontal: space.ms},
});
