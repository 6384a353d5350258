import {placesQuery} from '#core/schemas/plans';
import {searchPlaces} from './searchPlaces.js';
import {storeBundledPlaces} from './storePlaces.js';

export async function placeRoutes(app, {ctx}) {
  app.addHook('onReady', () => storeBundledPlaces(ctx));

  app.get('/places', {schema: {summary: 'Search for a place', querystring: placesQuery}}, request =>
    searchPlaces(ctx, request.user, request.query),
  );
}
