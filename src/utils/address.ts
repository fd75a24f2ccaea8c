import { joinDetails } from './text';

/** A search result, a draft or an order's snapshot can lack any of these. */
export type AddressParts = Partial<
  Record<'street' | 'number' | 'complement' | 'district' | 'city' | 'state', string | null>
>;

/** "Rua Felipe Camarão, 410" */
export function formatStreetLine({ street, number }: AddressParts): string {
  return [street, number].filter(Boolean).join(', ');
}

/** "Apt 302 · Bom Fim" */
export function formatDetailLine({ complement, district }: AddressParts): string {
  return joinDetails(complement, district);
}

/** "Bom Fim, Porto Alegre – RS" */
export function formatLocalityLine({ district, city, state }: AddressParts): string {
  const cityAndState = [city, state].filter(Boolean).join(' – ');
  return [district, cityAndState].filter(Boolean).join(', ');
}
