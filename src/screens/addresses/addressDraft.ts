import type { AddressDraft } from '../../config/routes';
import type { GeocodingResult } from '../../services/api/schema';
import type { Coordinates } from '../../utils/geo';

// A street needs two words before a house number, because "Rua 7" is a name.
const STREET_AND_NUMBER = /^(\S+\s.*?[^\s,])[\s,]+(\d+[a-z]?)$/i;

type DraftSource = Coordinates &
  Partial<Pick<GeocodingResult, 'street' | 'number' | 'district' | 'city' | 'state'>>;

export function createDraft(source: DraftSource): AddressDraft {
  return {
    street: source.street ?? '',
    number: source.number ?? '',
    district: source.district ?? '',
    city: source.city ?? '',
    state: source.state ?? '',
    lat: source.lat,
    lng: source.lng,
  };
}

/** A draft at the centre of `city` that keeps the text of a search that found nothing. */
export function createManualDraft(city: GeocodingResult, searchText: string): AddressDraft {
  const text = searchText.trim();
  const [, street = text, number] = STREET_AND_NUMBER.exec(text) ?? [];
  return createDraft({ ...city, street, number });
}

/** Fills the empty parts of `draft` from the address nearest to its pin. */
export function completeDraft(draft: AddressDraft, nearest?: GeocodingResult): AddressDraft {
  if (!nearest || (draft.city && draft.city !== nearest.city)) return draft;

  // The nearest number may belong to another street than the one that the buyer chose.
  const { street, number } = draft.street ? draft : nearest;
  return createDraft({
    ...draft,
    street,
    number,
    district: draft.district || nearest.district,
    city: nearest.city,
    state: nearest.state,
  });
}
