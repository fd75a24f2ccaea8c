import type { AddressDraft } from '../../config/routes';
import type { GeocodingResult } from '../../services/api/schema';
import type { AddressParts } from '../../utils/address';
import type { Coordinates } from '../../utils/geo';

type DraftSource = Coordinates & AddressParts;

export function createDraft(source: DraftSource): AddressDraft {
  return {
    street: source.street ?? '',
    number: source.number ?? '',
    complement: source.complement ?? '',
    district: source.district ?? '',
    city: source.city ?? '',
    state: source.state ?? '',
    lat: source.lat,
    lng: source.lng,
  };
}

/** Fills the empty parts of `draft` from the address nearest to its pin. */
export function completeDraft(draft: AddressDraft, nearest?: GeocodingResult): AddressDraft {
  if (!nearest || (draft.city && draft.city !== nearest.city)) return draft;

  // The nearest number may belong to another street than the one that the buyer chose.
  const { street, number } = draft.street ? draft : nearest;
  return createDraft({
    ...draft,
    street,
    number: draft.number || number,
    district: draft.district || nearest.district,
    city: nearest.city,
    state: nearest.state,
  });
}
