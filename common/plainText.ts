const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Without the full-width forms and invisible marks that keyboards and pasting bring. */
export const plainText = (typed: string) => typed.normalize('NFKC').replace(INVISIBLE_MARKS, '').trim();
