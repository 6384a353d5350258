import {listen} from '../services/socket';
import {BLOCK_TAGS, MEMBERSHIP_TAGS, serverApi} from './api';
import {socketConnected} from './launch';
import {cursorStarted} from './notices';
import {addNotice, holdsNotices, showNoticesRead} from './noticesApi';
import {communityJoined, planChanged, plansForgotten, versionsForgotten} from './plans';
import {userSaved} from './session';
import {syncAccount} from './syncAccount';
import {chatGotMessage, chatRead, unreadChatsListed} from './unreadChats';

// One action often causes several events that outdate the same lists.
export const GATHER_FOR = 250;

/** A handler applies its event to the store, and gives the tags of whatever must be read again. */
const HANDLERS = {
  ready({epoch, account, notices, chats}, dispatch, state) {
    const lastEpoch = state.launch.epoch;
    const mayBeRestored = Boolean(lastEpoch) && epoch !== lastEpoch;
    if (mayBeRestored) dispatch(versionsForgotten());
    dispatch(unreadChatsListed(chats));
    const outdatedReads = Object.values(state.api.queries).flatMap(read => read.requestId ?? []);
    dispatch(socketConnected({epoch, outdatedReads}));
    dispatch(userSaved(account));
    if (state.device.language) dispatch(syncAccount());

    // A write's late reply can bring back a plan that is gone. Tags wait for that reply.
    const isWriting = Object.values(state.api.mutations).some(({status}) => status === 'pending');
    return [
      isWriting && 'Plans',
      isWriting && 'Plan',
      mayBeRestored && 'Chat',
      (mayBeRestored || !holdsNotices(state, notices)) && 'Notices',
    ].filter(Boolean);
  },

  'plan:changed'({planId: id, communityId, version, plan}, dispatch) {
    dispatch(planChanged({id, communityId, version, ...plan}));
    return [{type: 'Attendees', id}];
  },

  'membership:changed'({communityId, status}, dispatch) {
    if (status === 'active') dispatch(communityJoined(communityId));
    if (!status || status === 'banned') dispatch(plansForgotten({communityId}));
    return MEMBERSHIP_TAGS;
  },

  'community:changed': () => ['Communities', 'Community', 'Plans', 'Plan'],
  'members:changed': () => ['Communities', 'Community', 'Members'],
  'reports:changed': () => ['Communities', 'Community', 'Reports'],
  'posts:changed': ({communityId}) => [{type: 'Posts', id: communityId}],
  'blocks:changed': () => BLOCK_TAGS,

  'account:changed': (user, dispatch) => void dispatch(userSaved(user)),
  'chat:unread': (chat, dispatch) => void dispatch(chatGotMessage(chat)),
  'chat:read': (chat, dispatch) => void dispatch(chatRead(chat)),

  'notices:read'({readSeq}, dispatch, state) {
    if (!holdsNotices(state, {})) return ['Notices'];
    dispatch(showNoticesRead(readSeq));
  },

  'notice:new'(notice, dispatch, state) {
    dispatch(cursorStarted(notice.seq - 1));
    if (!holdsNotices(state, {latestSeq: notice.seq - 1})) return ['Notices'];
    dispatch(addNotice(notice));
  },
};

/** Gives the function that stops it. */
export const followEvents = () => (dispatch, getState) => {
  const stale = [];
  let timer;
  const refetch = () => dispatch(serverApi.util.invalidateTags(stale.splice(0)));

  const stops = Object.entries(HANDLERS).map(([name, handle]) =>
    listen(name, event => {
      const tags = handle(event, dispatch, getState()) ?? [];
      if (tags.length && !stale.length) timer = setTimeout(refetch, GATHER_FOR);
      stale.push(...tags);
    }),
  );

  return () => {
    clearTimeout(timer);
    stops.forEach(stop => stop());
  };
};
