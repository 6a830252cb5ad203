/** No country code begins another, so its first digits give its length. */
const PREFIX =
  /^(?:(?:\+|00)(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3}))?0?/;

/** Equal for 030…, +4930… and 004930…. A provider's numbers are in one country. */
export const nationalDigits = (phoneNumber: string) =>
  phoneNumber.replace(PREFIX, '');
