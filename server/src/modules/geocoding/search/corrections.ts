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
  // The unfolded spelling is tried too: folding "comunidde" hides that one letter is missing.
  const words = interpretations
    .flatMap((interpretation) => interpretation.streetTerms)
    .flatMap(({ spelling, prefix }) =>
      prefix && prefix.length >= MIN_WORD_LENGTH ? [{ spelling, forms: [prefix, spelling] }] : [],
    );
  const typoKeys = [...new Set(words.flatMap(({ forms }) => forms.flatMap(buildTypoKeys)))];
  const knownValues = (await getTermsQuery(db).execute({ typoKeys })).map(({ value }) => value);
  return new Map(
    words.map(({ spelling, forms }) => [
      spelling,
      knownValues.filter((value) => forms.some((form) => isOneTypoApart(form, value))),
    ]),
  );
}
