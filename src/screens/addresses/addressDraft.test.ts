import { buildGeocodingResult } from '../../../test/factories';
import { completeDraft, createDraft } from './addressDraft';

const PIN = { lat: -30.04, lng: -51.22 };

describe('completeDraft', () => {
  const nearest = buildGeocodingResult({ street: 'Rua da República', number: '55' });

  it('fills an empty draft from the nearest address', () => {
    expect(completeDraft(createDraft(PIN), nearest)).toEqual(createDraft({ ...nearest, ...PIN }));
  });

  it('keeps the parts that the buyer typed', () => {
    const typedParts = { street: 'Beco das Flores', number: '12', district: 'Centro' };

    expect(completeDraft(createDraft({ ...PIN, ...typedParts }), nearest)).toMatchObject(
      typedParts,
    );
  });

  it("does not give a typed street another street's number", () => {
    const draft = createDraft({ ...PIN, street: 'Beco das Flores' });

    expect(completeDraft(draft, nearest).number).toBe('');
  });

  it('keeps a number typed without a street', () => {
    const draft = createDraft({ ...PIN, number: '12' });

    expect(completeDraft(draft, nearest)).toMatchObject({
      street: 'Rua da República',
      number: '12',
    });
  });

  it('ignores an address outside the chosen city', () => {
    const draft = createDraft({ ...PIN, city: 'Canoas', state: 'RS' });

    expect(completeDraft(draft, nearest)).toEqual(draft);
  });
});
