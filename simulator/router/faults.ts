const descriptions = {
  401: 'Invalid Action',
  402: 'Invalid Args',
  501: 'Action Failed',
  502: 'XML error',
  503: 'Auth. failed',
  600: 'Argument Value Invalid',
  606: 'Action not authorized',
  707: 'DisconnectInProgress',
  713: 'SpecifiedArrayIndexInvalid',
  714: 'NoSuchEntryInArray',
  801: 'String Argument too short',
  802: 'String Argument too long',
  803: 'Argument contains invalid characters',
  866: 'second factor authentication required',
  867: 'second factor authentication blocked',
  868: 'second factor authentication busy',
};

export class Fault extends Error {
  constructor(readonly code: keyof typeof descriptions) {
    super(descriptions[code]);
  }
}

export interface TextLimit {
  min: number;
  max: number;
  allowed: string;
}

export const DIGITS = '0123456789';
export const PRINTABLE = String.fromCharCode(
  ...Array.from({ length: 95 }, (_unused, offset) => 32 + offset),
);

export function checkText(text: string, limit: TextLimit): void {
  if (text.length < limit.min) {
    throw new Fault(801);
  }
  if (text.length > limit.max) {
    throw new Fault(802);
  }
  if ([...text].some(character => !limit.allowed.includes(character))) {
    throw new Fault(803);
  }
}
