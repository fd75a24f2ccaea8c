import { ALL_ROLES, defineRoute } from '../../http/route.js';
import { coordinatesQuerySchema, createListSchema } from '../../http/schemas.js';
import { searchCities } from './cities.js';
import { reverseGeocode } from './reverseGeocode.js';
import { cityQuerySchema, geocodingResultSchema, searchQuerySchema } from './schemas.js';
import { searchAddresses } from './search/searchAddresses.js';

export const geocodingRoutes = [
  defineRoute({
    method: 'get',
    path: '/geocoding/search',
    summary:
      'Search streets, house numbers, postal codes and cities, preferring those near lat and lng',
    roles: ALL_ROLES,
    input: { query: searchQuerySchema },
    response: createListSchema(geocodingResultSchema),
    handler: async (dependencies, { query }) => ({
      items: await searchAddresses(dependencies, query),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/geocoding/reverse',
    summary: 'Get the nearest house number, else a nearby street, else the city',
    roles: ALL_ROLES,
    input: { query: coordinatesQuerySchema },
    response: geocodingResultSchema,
    handler: (dependencies, { query }) => reverseGeocode(dependencies, query),
  }),
  defineRoute({
    method: 'get',
    path: '/geocoding/cities',
    summary: "Search Brazil's cities; an empty query lists the launch city and the largest ones",
    roles: ALL_ROLES,
    input: { query: cityQuerySchema },
    response: createListSchema(geocodingResultSchema),
    handler: async (dependencies, { query }) => ({
      items: await searchCities(dependencies, query.query),
    }),
  }),
];
