import { utf8ToBytes } from '@noble/hashes/utils.js';
import { object, string } from 'yup';

const MAX_SSID_BYTES = 32;
const MIN_PASSWORD = 8;
const MAX_PASSWORD = 63;
const NOT_TEXT = /[^ -~\u00a0-\ud7ff\ue000-\u{10ffff}]/u;

/** What one router accepts as a name, which may be less than WiFi allows. */
export interface SsidLimits {
  minLength: number;
  maxLength: number;
  /** Null when the router does not say. */
  allowedCharacters: string | null;
}

function routerObjection(ssid: string, limits: SsidLimits) {
  const characters = Array.from(ssid);
  const refused = characters.find(
    one => limits.allowedCharacters?.includes(one) === false,
  );
  if (refused) {
    return `Your router does not allow “${refused}” in a name.`;
  }
  const { minLength, maxLength } = limits;
  return characters.length < minLength || characters.length > maxLength
    ? `Your router takes names of ${minLength} to ${maxLength} characters.`
    : undefined;
}

export function ssidObjection(ssid: string, limits: SsidLimits[]) {
  if (ssid === '') {
    return 'Enter a name.';
  }
  if (utf8ToBytes(ssid).length > MAX_SSID_BYTES) {
    return `Use at most ${MAX_SSID_BYTES} characters. Accents and emoji count as two to four.`;
  }
  if (NOT_TEXT.test(ssid)) {
    return 'Contains a character that cannot be saved.';
  }
  return limits.map(one => routerObjection(ssid, one)).find(Boolean);
}

export function passwordObjection(password: string) {
  if (password.length < MIN_PASSWORD || password.length > MAX_PASSWORD) {
    return `Use ${MIN_PASSWORD} to ${MAX_PASSWORD} characters.`;
  }
  return /[^ -~]/.test(password)
    ? 'Use only plain letters, digits, spaces and signs, without accents.'
    : undefined;
}

const field = (
  objection: (text: string) => string | undefined,
  kept?: string,
) =>
  string()
    .defined()
    .test('allowed', (text, { createError }) => {
      const message = text === kept ? undefined : objection(text);
      // As a function, so that typed text is never taken for a template.
      return !message || createError({ message: () => message });
    });

/** `kept` values pass as they are, since nothing is written for them. */
export const wifiSchema = (
  limits: SsidLimits[],
  kept?: { ssid: string; password: string },
) =>
  object({
    ssid: field(ssid => ssidObjection(ssid, limits), kept?.ssid),
    password: field(passwordObjection, kept?.password),
  });

/** Under a home network's name, the customer's own devices could stray onto it. */
export const guestWifiSchema = (limits: SsidLimits, homeNames: string[]) =>
  wifiSchema([limits]).shape({
    ssid: field(ssid =>
      homeNames.includes(ssid)
        ? 'Choose a name that differs from your own WiFi’s.'
        : ssidObjection(ssid, [limits]),
    ),
  });
