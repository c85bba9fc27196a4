/** Has none of 0, 1, B, G, I, L, O, S, U or Z, which are misread as other characters. */
export const CODE_ALPHABET = '23456789ACDEFHJKMNPQRTVWXY';
export const CODE_LENGTH = 10;

/** A code without the case, dashes and spaces that it gains from being typed or pasted. */
export const bareCode = (typed: string): string =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');

/** XXXX-XXXX-XX */
export const groupedCode = (bare: string): string => bare.replace(/.{4}(?=.)/g, '$&-');
