import type { Dependencies } from '../../../dependencies.js';
import { findCandidates } from './candidates.js';
import { findCorrections } from './corrections.js';
import type { Interpretation } from './parseQuery.js';
import { rankCandidates, type Match } from './rankCandidates.js';
import { findRespacedInterpretations } from './respacing.js';
import type { Scope } from './scope.js';
import { buildRelaxedTsqueries, buildStrictTsqueries } from './tsqueries.js';

/** Runs each slower pass only when the previous one leaves part of the query unmatched. */
export async function findMatches(
  { pool, db }: Dependencies,
  query: string,
  interpretations: Interpretation[],
  scope: Scope,
): Promise<Match[]> {
  const strictTsqueries = buildStrictTsqueries(interpretations, scope);
  const candidates = await findCandidates(pool, strictTsqueries, scope);
  candidates.push(...(scope.postalArea?.segments ?? []));
  const strictMatches = rankCandidates(candidates, interpretations, scope);
  if (strictMatches[0]?.isConfident) return strictMatches;

  const corrections = await findCorrections(db, interpretations);
  const relaxedTsqueries = buildRelaxedTsqueries(interpretations, scope, corrections);
  candidates.push(...(await findCandidates(pool, relaxedTsqueries, scope)));
  const relaxedMatches = rankCandidates(candidates, interpretations, scope, corrections);
  if (relaxedMatches[0]?.isConfident) return relaxedMatches;

  const respaced = await findRespacedInterpretations(db, query);
  if (respaced.length === 0) return relaxedMatches;
  candidates.push(...(await findCandidates(pool, buildStrictTsqueries(respaced, scope), scope)));
  return rankCandidates(candidates, [...interpretations, ...respaced], scope, corrections);
}
