import { getStates } from '@brazilian-utils/brazilian-utils/get-states';
import type { StateCode } from '../../services/api/schema';

const STATES = getStates();

export const STATE_CODES: StateCode[] = STATES.map(({ code }) => code);

export function getStateName(stateCode: StateCode): string {
  return STATES.find(({ code }) => code === stateCode)?.name ?? stateCode;
}
