import {createContext} from 'react';

/**
 * `{filter, setFilter, found}`. The controls read it for themselves, so that a change redraws them
 * and not the bar and the sheet that they stand in.
 */
export const FilterContext = createContext(null);
