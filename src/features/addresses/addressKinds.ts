import type { IconName } from '../../components/Icon';
import { addresses as english } from '../../i18n/locales/en/addresses';
import { addresses as portuguese } from '../../i18n/locales/ptBR/addresses';

export const ADDRESS_KINDS = ['home', 'work', 'other'] as const;

export type AddressKind = (typeof ADDRESS_KINDS)[number];

export const ADDRESS_KIND_ICONS: Record<AddressKind, IconName> = {
  home: 'home',
  work: 'briefcase',
  other: 'heart',
};

/** A label is stored as text, in the language that the buyer used when saving it. */
export function getAddressKind(label: string): AddressKind {
  const matchesLabel = (kind: AddressKind): boolean =>
    [english, portuguese].some(({ kinds }) => kinds[kind].toLowerCase() === label.toLowerCase());
  return ADDRESS_KINDS.find(matchesLabel) ?? 'other';
}

export function getAddressIcon(label: string): IconName {
  return ADDRESS_KIND_ICONS[getAddressKind(label)];
}
