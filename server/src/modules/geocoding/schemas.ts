import { getStates } from '@brazilian-utils/brazilian-utils';
import { z } from 'zod';
import { createTextSchema, optionalCoordinatesQuerySchema } from '../../http/schemas.js';

const MAX_QUERY_LENGTH = 200;

export const stateCodeSchema = z
  .enum(getStates().map((state) => state.code))
  .meta({ id: 'StateCode' });

export const searchQuerySchema = optionalCoordinatesQuerySchema.safeExtend({
  query: createTextSchema(MAX_QUERY_LENGTH).min(1),
});

export const cityQuerySchema = z.object({ query: createTextSchema(MAX_QUERY_LENGTH).default('') });

export const geocodingResultSchema = z
  .object({
    street: z.string().nullable(),
    number: z.string().nullable(),
    district: z.string().nullable(),
    city: z.string(),
    state: stateCodeSchema,
    lat: z.number(),
    lng: z.number(),
    precision: z.enum(['house', 'street', 'district', 'city']).meta({
      id: 'GeocodingPrecision',
      description: 'What lat and lng locate. Only a known house number is `house`',
    }),
    distanceKm: z.number().nullable().meta({ description: 'Null without lat and lng' }),
    matchedWords: z.array(z.string()).meta({
      description: 'The words of `street` that the query matched, spelled as in `street`',
    }),
  })
  .meta({ id: 'GeocodingResult' });

export type SearchQuery = z.output<typeof searchQuerySchema>;
export type GeocodingResult = z.output<typeof geocodingResultSchema>;
