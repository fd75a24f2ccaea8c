import { parseCpf } from '@brazilian-utils/brazilian-utils/parse-cpf';
import { formatWithMask, Masks } from 'react-native-mask-input';

/** Formats a complete or half-typed CPF: 123.456.789-09. */
export function formatCpf(text: string): string {
  return formatWithMask({ text: parseCpf(text), mask: Masks.BRL_CPF }).masked;
}
