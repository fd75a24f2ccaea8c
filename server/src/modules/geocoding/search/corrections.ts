import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/client.js';
import { definePreparedQuery } from '../../../db/queries.js';
import { streetTerms } from '../../../db/schema/geocoding.js';
import { buildTypoKeys, isOneTypoApart } from '../text/typos.js';
import type { Interpretation } from './parseQuery.js';

const MIN_WORD_LENGTH = 3;

/** The indexed terms that are one typo away from a query term, by that term's `spelling`. */
export type Corrections = ReadonlyMap<string, string[]>;

const getTermsQuery = definePreparedQuery((db) =>
  db
    .select({ value: streetTerms.value })
    .from(streetTerms)
    .where(sql`${streetTerms.typoKeys} && ${sql.placeholder('typoKeys')}`)
    .prepare('terms_by_typo_key'),
);

export async function findCorrections(
  db: Database,
  interpretations: Interpretation[],
): Promise<Corrections> {
  const words = interpretations
    .flatMap((interpretation) => interpretation.streetTerms)
    .map(({ spelling, prefix }) => ({ spelling, value: prefix ?? '' }))
    .filter(({ value }) => value.length >= MIN_WORD_LENGTH);
  const typoKeys = [...new Set(words.flatMap(({ value }) => buildTypoKeys(value)))];
  const knownValues = (await getTermsQuery(db).execute({ typoKeys })).map(({ value }) => value);
  return new Map(
    words.map(({ spelling, value }) => [
      spelling,
      knownValues.filter((knownValue) => isOneTypoApart(value, knownValue)),
    ]),
  );
}
