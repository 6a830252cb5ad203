import type { DiallingCodes, PhoneAccount } from '../router/types';
import type { Line } from './record';
import type { NumberState, NumberView } from './types';

export interface FoundNumber extends NumberView {
  /** Null when the router does not have the number. */
  slot: number | null;
}

/** The whole numbers, with country code, that a spelling can stand for. */
function meanings(spelling: string, { countryCode, areaCode }: DiallingCodes) {
  const digits = spelling.replace(/[^\d+]/g, '').replace(/^00/, '+');
  if (digits.startsWith('+')) {
    return [digits.slice(1)];
  }
  if (digits.startsWith('0')) {
    // Italy keeps the zero after its country code.
    return [countryCode + digits.slice(1), countryCode + digits];
  }
  return digits
    ? [digits, countryCode + digits, countryCode + areaCode + digits]
    : [];
}

export function isSameNumber(one: string, other: string, codes: DiallingCodes) {
  const meant = meanings(one, codes);
  return meanings(other, codes).some(meaning => meant.includes(meaning));
}

function stateOf(
  held: PhoneAccount,
  wanted: Line['accounts'][number],
): NumberState {
  // Registered elsewhere, as with the former provider, is not this landline.
  if (held.registrar.toLowerCase() !== wanted.registrar.toLowerCase()) {
    return 'other_settings';
  }
  if (held.registration === 'registered') {
    return 'registered';
  }
  if (held.user !== wanted.user || held.proxy !== wanted.proxy) {
    return 'other_settings';
  }
  return held.registration === 'unknown' ? 'held' : 'not_registered';
}

const BEST_FIRST: NumberState[] = [
  'registered',
  'held',
  'not_registered',
  'other_settings',
];

/** Where each of the contract's numbers is in the router, and how it fares. */
export function findNumbers(
  wanted: Line['accounts'],
  accounts: PhoneAccount[],
  codes: DiallingCodes,
): FoundNumber[] {
  return wanted.map(one => {
    const [best] = accounts
      .filter(held => isSameNumber(held.number, one.number, codes))
      .map(held => ({ slot: held.slot, state: stateOf(held, one) }))
      .sort(
        (a, b) => BEST_FIRST.indexOf(a.state) - BEST_FIRST.indexOf(b.state),
      );
    return { number: one.number, slot: null, state: 'missing', ...best };
  });
}

export const inState = <T extends NumberView>(
  numbers: T[],
  ...states: NumberState[]
) => numbers.filter(({ state }) => states.includes(state));

export const allIn = (numbers: NumberView[], ...states: NumberState[]) =>
  numbers.length > 0 && inState(numbers, ...states).length === numbers.length;
