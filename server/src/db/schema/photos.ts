import { customType, pgTable, uuid } from 'drizzle-orm/pg-core';

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const photos = pgTable('photos', {
  id: uuid().primaryKey().defaultRandom(),
  jpeg: bytea().notNull(),
});
