import type { StateCode } from '@brazilian-utils/brazilian-utils';
import { sql } from 'drizzle-orm';
import {
  customType,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { buildMercatorPoint } from '../geometry.js';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
const coordinates = { lat: doublePrecision().notNull(), lng: doublePrecision().notNull() };

export const streetSourceEnum = pgEnum('street_source', ['starter', 'import']);

export const cities = pgTable(
  'cities',
  {
    /** The municipality's IBGE code. */
    id: integer().primaryKey(),
    name: text().notNull(),
    state: text().$type<StateCode>().notNull(),
    searchKey: text().notNull(),
    /** The row index in data/major-cities.csv. Null for other cities. */
    rank: integer(),
    /** Null while the city has no streets. */
    streetSource: streetSourceEnum(),
    ...coordinates,
  },
  (table) => [
    index('cities_search_key').on(table.searchKey),
    index('cities_with_streets')
      .on(table.lat)
      .where(sql`${table.streetSource} is not null`),
  ],
);

/** One row per city and normalised name, whatever its spellings and districts. */
export const streets = pgTable(
  'streets',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    cityId: integer()
      .notNull()
      .references(() => cities.id),
    searchKey: text().notNull(),
    lexemes: tsvector().notNull(),
    districtCount: integer().notNull(),
    houseCount: integer().notNull(),
    ...coordinates,
  },
  (table) => [
    uniqueIndex('streets_city_search_key').on(table.cityId, table.searchKey),
    index('streets_lexemes').using('gin', table.lexemes),
  ],
);

/** The part of a street in one district, under one spelling. */
export const streetSegments = pgTable(
  'street_segments',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    streetId: integer()
      .notNull()
      .references(() => streets.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    district: text(),
    ...coordinates,
  },
  (table) => [
    index('street_segments_street').on(table.streetId),
    index('street_segments_position').using('gist', buildMercatorPoint(table.lat, table.lng)),
  ],
);

export const addressPoints = pgTable(
  'address_points',
  {
    segmentId: integer()
      .notNull()
      .references(() => streetSegments.id, { onDelete: 'cascade' }),
    number: integer().notNull(),
    ...coordinates,
  },
  (table) => [
    primaryKey({ columns: [table.segmentId, table.number] }),
    index('address_points_position').using('gist', buildMercatorPoint(table.lat, table.lng)),
  ],
);

/** The part of a segment that has one postal code (CEP). */
export const postalCodes = pgTable(
  'postal_codes',
  {
    /** Eight digits. */
    code: text().notNull(),
    segmentId: integer()
      .notNull()
      .references(() => streetSegments.id, { onDelete: 'cascade' }),
    /** The imported rows that gave this code to this segment. A mistyped code has few. */
    rowCount: integer().notNull(),
    ...coordinates,
  },
  (table) => [
    primaryKey({ columns: [table.code, table.segmentId] }),
    index('postal_codes_segment').on(table.segmentId),
  ],
);

/** The dictionary for typo correction. A term whose streets were replaced stays and matches none. */
export const streetTerms = pgTable(
  'street_terms',
  { value: text().primaryKey(), typoKeys: text().array().notNull() },
  (table) => [index('street_terms_typo_keys').using('gin', table.typoKeys)],
);

export type CityRow = typeof cities.$inferSelect;
export type StreetSource = (typeof streetSourceEnum.enumValues)[number];
