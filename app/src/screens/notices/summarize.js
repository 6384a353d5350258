import {t} from 'i18next';
import {discoverParams} from '../../navigation/links';

// The latest of these says whether the user has a seat, which outranks any other news of the plan.
const DECIDES_THE_SEAT = ['cancelled', 'removed', 'promoted'];
// These open a chat or a queue, so other news of the same plan or community does not replace them.
const HAS_OWN_SCREEN = ['organizer_wrote', 'requested', 'reported'];

const subjectOf = ({planId, communityId, type}) =>
  `${planId ?? communityId} ${HAS_OWN_SCREEN.includes(type) ? type : ''}`;

function mergeNotices(notices) {
  const changed = notices.filter(({type}) => type === 'changed');
  const chosen =
    notices.find(({type}) => DECIDES_THE_SEAT.includes(type)) ?? changed[0] ?? notices[0];
  return {...chosen, changes: [...new Set(changed.flatMap(({changes}) => changes))]};
}

/** Takes notices, newest first, and gives one for each plan or community: how things now stand. */
export function summarize(notices) {
  const bySubject = {};
  for (const notice of notices) (bySubject[subjectOf(notice)] ??= []).push(notice);
  return Object.values(bySubject).map(mergeNotices);
}

export function wordNotice({type, changes}) {
  const words = changes.map(change => t(`notices.changes.${change}`));
  const last = words.pop();
  const listed = words.length ? t('notices.and', {first: words.join(', '), last}) : last;
  return t([`notices.${type}`, 'notices.other'], {changes: listed});
}

/** The arguments of `navigate` that open what a notice is about. */
export function screenOf({type, planId, communityId}) {
  if (type === 'organizer_wrote') return ['Chat', {planId}];
  if (planId) return ['Plan', {id: planId}];
  const screens = {
    requested: ['Members', {id: communityId, status: 'pending'}],
    reported: ['Moderation', communityId ? {communityId} : {}],
    archived: ['Tabs', discoverParams(), {pop: true}],
  };
  return screens[type] ?? ['Community', {id: communityId}];
}
