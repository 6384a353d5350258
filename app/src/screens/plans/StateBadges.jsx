import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {space} from '../../theme';
import {wordMyPlace} from './standing';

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

/** A wrapping row of pills: `children`, the plan's phase and the user's place in it. */
export function StateBadges({plan: {myRsvp}, phase, style, children}) {
  const {t} = useTranslation();
  if (!children && !myRsvp && phase === 'upcoming') return null;

  return (
    <View style={[styles.row, style]}>
      {children}
      {phase in PHASES && <Badge {...PHASES[phase]} label={t(`plans.phase.${phase}`)} />}
      {myRsvp && phase !== 'cancelled' && (
        <Badge {...STATES[myRsvp.state]} label={wordMyPlace(myRsvp)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});
