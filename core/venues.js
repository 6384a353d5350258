import venues from './data/venues.json' with {type: 'json'};

/** Well-known public meeting places as `{name, kind, city, lat, lng}`, the best known first. */
export const VENUES = venues;
