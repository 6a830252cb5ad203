/** Spaces of every kind, and the unseen marks that come with pasted text. */
const BLANKS = /[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const DASHES = /[-\u2010-\u2015\u2212]/g;

export const withoutBlanks = (typed: string) => typed.replace(BLANKS, '');

/** Only a to z become capitals: toUpperCase would turn "ß" into a valid "SS". */
export const compactCapitals = (typed: string) =>
  withoutBlanks(typed)
    .replace(DASHES, '')
    .replace(/[a-z]/g, letter => letter.toUpperCase());
