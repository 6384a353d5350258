import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';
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

/** The pills for a plan's phase and the user's place in it, to go in a row that wraps. */
export function StateBadges({plan: {myRsvp}, phase}) {
  const {t} = useTranslation();
  return (
    <>
      {phase in PHASES && <Badge {...PHASES[phase]} label={t(`plans.phase.${phase}`)} />}
      {myRsvp && phase !== 'cancelled' && (
        <Badge {...STATES[myRsvp.state]} label={wordMyPlace(myRsvp)} />
      )}
    </>
  );
}
