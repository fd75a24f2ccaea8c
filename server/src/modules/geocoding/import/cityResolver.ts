import { getStateCodeByName } from '@brazilian-utils/brazilian-utils';
import type { Database } from '../../../db/client.js';
import { cities } from '../../../db/schema/geocoding.js';
import { buildSearchKey, extractTerms } from '../text/terms.js';

/** Both methods return the city's id, and throw for an unknown city. */
export interface CityResolver {
  resolveCode(code: string): number;
  resolveName(name: string, state: string): number;
}

export async function createCityResolver(db: Database): Promise<CityResolver> {
  const rows = await db.select().from(cities);
  if (rows.length === 0) throw new Error('The cities table is empty: run npm run migrate first');

  const ids = new Set(rows.map(({ id }) => id));
  // A file repeats a few spellings on every row, so each is normalised once.
  const idsBySpelling = new Map<string, number>();

  function findIdByName(name: string, state: string): number {
    const searchKey = buildSearchKey(extractTerms(name));
    const stateCode = getStateCodeByName(state) ?? state.toUpperCase();
    const city = rows.find((row) => row.searchKey === searchKey && row.state === stateCode);
    if (!city) throw new Error(`city="${name}" state="${state}" is not a Brazilian municipality`);
    return city.id;
  }

  return {
    resolveCode(code) {
      // A spreadsheet may group the digits: "3.550.308".
      const id = Number(code.replaceAll(/[.,\s]/g, ''));
      if (ids.has(id)) return id;
      throw new Error(`COD_MUNICIPIO="${code}" is not a municipality's 7-digit IBGE code`);
    },
    resolveName(name, state) {
      const spelling = `${name}/${state}`;
      const id = idsBySpelling.get(spelling) ?? findIdByName(name, state);
      idsBySpelling.set(spelling, id);
      return id;
    },
  };
}
