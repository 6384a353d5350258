import {t} from 'i18next';
import {request} from '../services/http';
import {PushService} from '../services/PushService';
import {listen} from '../services/socket';
import {cursorStarted, noticeShown, selectNoticeCursor} from './notices';

const readAfter = after => request({url: '/me/notices', params: {after}});

function wordChanges(changes) {
  const words = changes.map(change => t(`notices.changes.${change}`));
  const last = words.pop();
  return words.length ? t('notices.and', {first: words.join(', '), last}) : last;
}

const messageOf = ({id, type, title, changes, planId, communityId}) => ({
  id,
  title,
  body: t(`notices.${type}`, {changes: changes && wordChanges(changes)}),
  data: planId ? {planId} : {communityId},
});

/**
 * Passes each of the account's notices to PushService once, in order, and gives the function that
 * stops it. The socket only says when to look, since it can lose and reorder events.
 */
export const followNotices = () => (dispatch, getState) => {
  const cursor = () => selectNoticeCursor(getState());
  let isStopped = false;
  let turn = Promise.resolve();

  async function catchUp() {
    if (isStopped) return;
    // A device that has just signed in starts from now, and replays no history.
    const {items, nextCursor, latestSeq} = await readAfter(cursor() ?? Number.MAX_SAFE_INTEGER);
    if (!isStopped) dispatch(cursorStarted(latestSeq));
    for (const notice of items) {
      if (isStopped) return;
      dispatch(noticeShown(notice.seq));
      await PushService.deliver(messageOf(notice));
    }
    if (nextCursor) await catchUp();
  }

  function look() {
    // After a failure the cursor still stands, and the next connection or notice looks again.
    turn = turn.then(catchUp).catch(() => {});
  }

  const stops = [
    listen('ready', look),
    listen('notice:new', ({seq}) => {
      dispatch(cursorStarted(seq - 1));
      look();
    }),
  ];
  look();
  return () => {
    isStopped = true;
    stops.forEach(stop => stop());
  };
};
