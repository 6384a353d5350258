// Where the user stands with a plan, which may be a card or a full one.
import {isPlanOver, seatsLeft} from '@local-plans/core/planRules';
import {t} from 'i18next';
import {wordOrdinal} from '../../utils/wording';
import {isBanned, isMember} from '../communities/standing';

/** A card does not say, and is taken for a member's. */
export const isOutsider = ({community}) => Boolean(community) && !isMember(community);

/** What signing up would be now: `join`, `joinWaitlist`, `joinBoth`, `leave`, or null for nothing. */
export function signUpStep(plan, user, now) {
  const state = plan.myRsvp?.state;
  const isBarred = state === 'removed' || (plan.community && isBanned(plan.community));
  if (isPlanOver(plan, now) || isBarred || plan.restricted || plan.organizerId === user?.id) {
    return null;
  }
  if (state) return 'leave';
  if (isOutsider(plan)) return 'joinBoth';
  return seatsLeft(plan) > 0 ? 'join' : 'joinWaitlist';
}

export const wordPosition = position => t('plans.inLine', {position: wordOrdinal(position)});

/** `Going`, or `Waitlisted · 2nd in line`. */
export const wordMyPlace = ({state, position}) =>
  [t(`plans.state.${state}`), position && wordPosition(position)].filter(Boolean).join(' · ');

/** `1/2 going`, or `7 going` where there is no limit. */
export const wordGoing = ({goingCount: count, capacity}) =>
  capacity ? t('plans.goingOf', {count, capacity}) : t('plans.going', {count});

/** A moderator's removal empties a plan's title. */
export const wordTitle = ({title}) => title || t('common.removedByModerator');
