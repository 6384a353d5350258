import {LIMITS} from '@local-plans/core/limits';
import {SECOND} from '@local-plans/core/time';
import {request} from '../../services/http';
import {emit, listen} from '../../services/socket';
import {isDenial} from '../../store/api';

/** A lost event shows as a gap before the next one. This finds it when no next one comes. */
const RECHECK_EVERY = 30 * SECOND;

/**
 * Hands `onChanges` every message sent or deleted after `revision`, at least once and in any order.
 * Whatever the events skip is fetched. `onOutdated` means that what the user may see has changed.
 */
export function followChat(planId, revision, {onChanges, onOutdated}) {
  let isStopped = false;
  let isFetching = false;
  let isBehind = false;
  let blocked;

  async function fetchChanges() {
    const params = {after: revision, limit: LIMITS.pageSize.max};
    const reply = await request({url: `/plans/${planId}/messages/changes`, params});
    if (isStopped) return;
    revision = Math.max(revision, reply.revision);
    isBehind ||= reply.truncated;
    if (reply.items.length) onChanges(reply.items);
  }

  async function catchUp() {
    isBehind = true;
    if (isFetching) return;
    isFetching = true;
    while (isBehind && !isStopped) {
      isBehind = false;
      // Any other failure is made good by the next connection or recheck.
      await fetchChanges().catch(error => isDenial(error) && !isStopped && onOutdated());
    }
    isFetching = false;
  }

  async function rejoin() {
    // Fetching finds out about a refusal too, and still works where sockets do not.
    const joined = await emit('join:plan', {planId}).catch(() => null);
    if (isStopped) return;
    blocked ??= joined?.blockedIds.join();
    if (joined && joined.blockedIds.join() !== blocked) onOutdated();
    else if (joined?.revision !== revision) catchUp();
  }

  function hear(change) {
    if (change.planId !== planId) return;
    onChanges([change]);
    if (change.revision === revision + 1) revision += 1;
    else if (change.revision > revision) catchUp();
  }

  const timer = setInterval(rejoin, RECHECK_EVERY);
  const listeners = [
    listen('ready', rejoin),
    listen('membership:changed', rejoin),
    listen('message:new', hear),
    listen('message:deleted', deletion => hear({...deletion, text: ''})),
  ];
  rejoin();

  return {
    catchUp,
    stop() {
      isStopped = true;
      clearInterval(timer);
      listeners.forEach(stopListening => stopListening());
    },
  };
}
