// Respacing splits one joined word of a query ("assisbrasil") or joins two ("monte negro").
import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/client.js';
import { definePreparedQuery } from '../../../db/queries.js';
import { streetTerms } from '../../../db/schema/geocoding.js';
import { extractTerms } from '../text/terms.js';
import { CONNECTIVES } from '../text/vocabulary.js';
import { addCost, parseQuery, type Interpretation } from './parseQuery.js';

const RESPACING_COST = 0.45;
const MIN_PART_LENGTH = 2;
// These bound the work of one query.
const MAX_JOINED_LENGTH = 30;
const MAX_RESPACING_COUNT = 4;

const WORD = /\p{L}+/gu;

interface Respacing {
  textBefore: string;
  newWords: string[];
  textAfter: string;
}

const getKnownTermsQuery = definePreparedQuery((db) =>
  db
    .select({ value: streetTerms.value })
    .from(streetTerms)
    .where(sql`${streetTerms.value} = any(${sql.placeholder('values')})`)
    .prepare('known_terms'),
);

/** Interprets the respacings whose new words all occur in indexed street names. */
export async function findRespacedInterpretations(
  db: Database,
  query: string,
): Promise<Interpretation[]> {
  const respacings = listRespacings(query).map((respacing) => ({
    ...respacing,
    values: extractTerms(respacing.newWords.join(' ')).map((term) => term.value),
  }));
  const values = [...new Set(respacings.flatMap((respacing) => respacing.values))];
  const rows = await getKnownTermsQuery(db).execute({ values });
  const knownValues = new Set(rows.map(({ value }) => value));
  const interpretations = respacings
    .filter((respacing) => respacing.values.every((value) => knownValues.has(value)))
    .sort((a, b) => getShortestWordLength(b) - getShortestWordLength(a))
    .slice(0, MAX_RESPACING_COUNT)
    .flatMap(({ textBefore, newWords, textAfter }) =>
      parseQuery(textBefore + newWords.join(' ') + textAfter),
    );
  return addCost(interpretations, RESPACING_COST);
}

function listRespacings(query: string): Respacing[] {
  return [...query.matchAll(WORD)].flatMap((match) => {
    const [word] = match;
    const textBefore = query.slice(0, match.index);
    const textAfter = query.slice(match.index + word.length);
    const splits = listSplits(word).map((newWords) => ({ textBefore, newWords, textAfter }));

    const [, nextWord, remainingText = ''] = textAfter.match(/^[ -](\p{L}+)(.*)/su) ?? [];
    if (!nextWord) return splits;
    return [...splits, { textBefore, newWords: [word + nextWord], textAfter: remainingText }];
  });
}

/** Each split in two words, with or without a connective between them: "lima", "e", "silva". */
function listSplits(word: string): string[][] {
  if (word.length > MAX_JOINED_LENGTH) return [];

  const splits = [];
  for (let index = MIN_PART_LENGTH; index < word.length; index += 1) {
    const [head, tail] = [word.slice(0, index), word.slice(index).toLowerCase()];
    for (const connective of ['', ...CONNECTIVES].filter((text) => tail.startsWith(text))) {
      const lastWord = tail.slice(connective.length);
      if (lastWord.length >= MIN_PART_LENGTH) {
        splits.push([`${head} ${connective}`.trim(), lastWord]);
      }
    }
  }
  return splits;
}

// Most pairs of letters are a term of some name, so a short word is weak evidence.
function getShortestWordLength({ newWords }: Respacing): number {
  return Math.min(...newWords.map((word) => word.length));
}
