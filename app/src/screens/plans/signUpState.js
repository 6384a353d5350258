// Where the user stands with a plan, which may be a card or a full one.
import {isPlanOver, isSignedUp, seatsLeft} from '@local-plans/core/planRules';
import {t} from 'i18next';
import {wordOrdinal} from '../../utils/wording';
import {isMember} from '../communities/permissions';

/** A card does not say, and is taken for a member's. */
export const isOutsider = ({community}) => Boolean(community) && !isMember(community);

/** What signing up would be now: a key of `plans.step`, or null for nothing. */
export function signUpStep(plan, user, now) {
  const isBarred = plan.myRsvp?.state === 'removed' || plan.restricted;
  if (isPlanOver(plan, now) || isBarred || plan.organizerId === user?.id) return null;
  if (isSignedUp(plan)) return 'leave';
  return (isOutsider(plan) ? 'joinBoth' : 'join') + (seatsLeft(plan) > 0 ? '' : 'Waitlist');
}

export const wordPosition = position => t('plans.inLine', {position: wordOrdinal(position)});

/** `Going`, or `Waitlisted · 2nd in line`. */
export const wordMySeat = ({state, position}) =>
  [t(`plans.state.${state}`), position && wordPosition(position)].filter(Boolean).join(' · ');

/** `1/2 going`, or `7 going` where there is no limit. Nobody is going to a plan that is over. */
export function wordGoing({goingCount: count, capacity}, phase) {
  if (['ended', 'cancelled'].includes(phase)) return t('plans.hadSignedUp', {count});
  return capacity ? t('plans.goingOf', {count, capacity}) : t('plans.going', {count});
}

/** A moderator's removal empties a plan's title. */
export const wordTitle = ({title}) => title || t('common.removedByModerator');
