import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Badge} from '../../components/Badge';
import {selectIsUnread} from '../../store/unreadChats';
import {space} from '../../theme';
import {wordMySeat} from './signUpState';

const PHASES = {
  inProgress: {tone: 'info', icon: 'play-circle'},
  ended: {tone: 'fact', icon: 'flag-outline'},
  cancelled: {tone: 'error', icon: 'close-circle'},
};

const STATES = {
  going: {tone: 'success', icon: 'checkmark-circle'},
  waitlisted: {tone: 'warning', icon: 'hourglass-outline'},
  removed: {tone: 'error', icon: 'remove-circle'},
};

/** A wrapping row of pills: `children`, the plan's phase, the user's seat and any unread chat. */
export function StateBadges({plan: {id, myRsvp}, phase, style, children}) {
  const {t} = useTranslation();
  const isUnread = useSelector(state => selectIsUnread(state, id));
  if (!children && !myRsvp && phase === 'upcoming') return null;

  return (
    <View style={[styles.row, style]}>
      {children}
      {phase in PHASES && <Badge {...PHASES[phase]} label={t(`plans.phase.${phase}`)} />}
      {myRsvp && ['upcoming', 'inProgress'].includes(phase) && (
        <Badge {...STATES[myRsvp.state]} label={wordMySeat(myRsvp)} />
      )}
      {phase === 'ended' && myRsvp?.state === 'waitlisted' && (
        <Badge label={t('plans.gotNoSeat')} />
      )}
      {isUnread && <Badge tone="info" icon="chatbubble" label={t('chat.unread')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});
