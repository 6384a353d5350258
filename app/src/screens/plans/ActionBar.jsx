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
import {isOutsider, signUpStep} from './standing';

/** What a scrolling page leaves free for the bar. */
export const ACTION_BAR_SPACE = 104;

/** The chat and the sign-up button. With nothing to sign up for, the chat takes the whole bar. */
export function ActionBar({plan, now}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const bottom = Math.max(useBottomSpace(), 20);
  const user = useSelector(selectUser);
  const hasStep = Boolean(signUpStep(plan, user, now));
  const hasChat = !isOutsider(plan);
  if (!hasStep && !hasChat) return null;

  const chat = {
    icon: 'chatbubble-outline',
    label: t('plans.openChat'),
    onPress: () => navigation.navigate('Chat', {planId: plan.id}),
  };
  const main = {kind: 'light', pill: true, style: styles.main};
  const leaveLook = {kind: 'solid', style: [styles.main, styles.raised]};

  return (
    <View style={[styles.bar, {bottom}]}>
      {hasStep && hasChat && <RoundButton {...chat} style={[styles.chat, styles.raised]} />}
      {hasStep ? (
        <JoinButton plan={plan} leaveLook={leaveLook} {...main} />
      ) : (
        <Button {...chat} {...main} />
      )}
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
  chat: {width: sizes.control, height: sizes.control},
  main: {flex: 1, minHeight: sizes.control, paddingHorizontal: space.ms},
  raised: {backgroundColor: colors.raised},
});
