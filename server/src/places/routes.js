import {placesQuery} from '#core/schemas/plans';
import {shape} from '../http/replySchemas.js';
import {routesOf} from '../http/routesOf.js';
import {searchPlaces} from './searchPlaces.js';
import {storeBundledPlaces} from './storePlaces.js';

const PLACE = shape.record(
  {
    name: shape.text,
    city: shape.orNull(shape.text),
    kind: shape.orNull(shape.text),
    lat: shape.number,
    lng: shape.number,
  },
  {approximate: shape.flag},
);

export async function placeRoutes(app, {ctx}) {
  app.addHook('onReady', () => storeBundledPlaces(ctx));

  routesOf(app)(
    'GET /places',
    {summary: 'Search for a place', querystring: placesQuery, reply: shape.page(PLACE)},
    ({user, query}) => searchPlaces(ctx, user, query),
  );
}
