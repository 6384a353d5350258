import {cleanLine, hasVisibleText} from '@local-plans/core/text';
import {useState} from 'react';
import {useSettled} from '../../hooks/useSettled';
import {itemsOf} from '../../store/api';
import {useDiscoverInfiniteQuery} from '../../store/communitiesApi';

function inOrderOf(ids, communities) {
  const ranks = new Map(ids.map((id, rank) => [id, rank]));
  const rankOf = ({id}) => ranks.get(id) ?? ids.length;
  // A community that grew between two pages can be on both.
  const distinct = new Map(communities.map(community => [community.id, community]));
  return [...distinct.values()].sort((a, b) => rankOf(a) - rankOf(b));
}

/**
 * The communities that match a search. The last results stay until the next arrive. Joining adds a
 * member and could move the row from under the finger, so `holdOrder` pins the rows of this search.
 */
export function useDiscover(typed, category) {
  const words = useSettled(cleanLine(typed));
  const q = hasVisibleText(words) ? words : undefined;
  const query = useDiscoverInfiniteQuery({q, category});
  const [held, setHeld] = useState(null);
  if (held && (held.q !== q || held.category !== category)) setHeld(null);

  const currentData = query.error ? query.currentData : query.data;
  const listed = itemsOf(currentData) ?? [];
  const communities = inOrderOf(held?.ids ?? [], listed);

  return {
    query: {...query, currentData},
    communities,
    isFiltered: Boolean(q || category),
    holdOrder: () => setHeld({q, category, ids: communities.map(({id}) => id)}),
  };
}
