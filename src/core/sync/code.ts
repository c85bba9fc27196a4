/** Has none of 0, 1, B, G, I, L, O, S, U or Z, which are misread as other characters. */
export const CODE_ALPHABET = '23456789ACDEFHJKMNPQRTVWXY';
export const CODE_LENGTH = 10;

const GROUPS = [4, 4, 2].map((length) => `[${CODE_ALPHABET}]{${length}}`);
/** The surest form first, since some words are spelled from the alphabet too. */
const CODE_FORMS = ['-', '[- ]?'].map((gap) => new RegExp(`\\b${GROUPS.join(gap)}\\b`));
const DASH = /[-\u2010-\u2015\u2212]/;

/** A code without the case, dashes, spaces and words that it gains from being typed or pasted. */
export function bareCode(typed: string): string {
  const text = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]+/g, (gap) => (DASH.test(gap) ? '-' : ' '));
  const code = CODE_FORMS.map((form) => form.exec(text)?.[0]).find(Boolean);
  return (code ?? text).replace(/[- ]/g, '');
}

/** XXXX-XXXX-XX */
export const groupedCode = (bare: string): string => bare.replace(/.{4}(?=.)/g, '$&-');
