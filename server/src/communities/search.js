import {searchKey} from '#core/text';
import {contains} from '../db/contains.js';

/** Apostrophes are dropped too, so `kaaguy` finds Ka'aguy. */
export const searchableName = name => searchKey(name).replaceAll("'", '');

/** A condition that a community's name holds every word of `text`, in any order. */
export const nameMatches = text => eb =>
  eb.and(
    searchableName(text)
      .split(' ')
      .map(word => contains('communities.searchKey', word)),
  );
