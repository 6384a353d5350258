import venues from './data/venues.json' with {type: 'json'};

/**
 * Well-known meeting places as `{name, kind, city, lat, lng}`, the best known first, and then
 * Asunción's neighbourhoods. The point of an `approximate` one may be several blocks out.
 */
export const VENUES = venues;
