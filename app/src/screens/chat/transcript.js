import {MINUTE} from '@local-plans/core/time';
import {deviceClock} from '../../services/time';

const RUN_PAUSE = 5 * MINUTE;

/** Adds messages, or the deletions of messages, to a map by id. The higher revision wins. */
export function withChanges(known, changes) {
  const merged = new Map(known);
  for (const change of changes) {
    const held = merged.get(change.id);
    const isNewer = change.revision > held?.revision;
    merged.set(
      change.id,
      held ? Object.assign({}, ...(isNewer ? [held, change] : [change, held])) : change,
    );
  }
  return merged;
}

/** The fetched pages with what has been heard since, oldest first and with no gap. */
export function mergeHistory(pages, heard) {
  const fetched = pages.flatMap(page => page.items);
  const firstSeq = pages.at(-1).nextCursor ? fetched.at(-1).seq : 1;
  // Up to their revision the pages are the truth, so refetching them drops a blocked author.
  const since = [...heard.values()].filter(({revision}) => revision > pages[0].revision);
  return [...withChanges([], [...fetched, ...since]).values()]
    .filter(({seq}) => seq >= firstSeq)
    .sort((a, b) => a.seq - b.seq);
}

/**
 * The merged history in the shape of a cache entry. Its revision stays that of the fetch, since
 * what was heard afterwards may have gaps.
 */
export function asOnePage({pages, pageParams}, heard) {
  const items = mergeHistory(pages, heard).reverse();
  const page = {items, revision: pages[0].revision, nextCursor: pages.at(-1).nextCursor};
  return {pages: [page], pageParams: pageParams.slice(0, 1)};
}

const timeOf = ({createdAt}) => Date.parse(createdAt);
const dayOf = message => deviceClock.dayOf(timeOf(message));

/**
 * The list's rows, newest first. `day` is set on a day's first message, and `opensRun` on the first
 * of several that one person wrote together. A row keeps its key as its draft becomes a message.
 */
export function rowsOf(messages, drafts, myId) {
  const all = [...messages, ...drafts.map(draft => ({...draft, authorId: myId}))];
  const rows = all.map((message, index) => {
    const previous = all[index - 1];
    const isMine = message.authorId === myId;
    const day = previous && dayOf(previous) === dayOf(message) ? null : dayOf(message);
    const opensRun =
      day !== null ||
      previous.authorId !== message.authorId ||
      timeOf(message) - timeOf(previous) > RUN_PAUSE;
    return {key: isMine ? message.clientId : message.id, message, isMine, day, opensRun};
  });
  return rows.reverse();
}
