const MAX_EMAIL_LENGTH = 254;
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const EMAIL = /^[^\s@<>()[\],;:"\\]+@(?:[^\s@<>()[\],;:"\\./]+\.)+[^\s@<>()[\],;:"\\./]{2,}$/;

const plain = (typed: string) => typed.normalize('NFKC').replace(INVISIBLE_MARKS, '');

export const cleanEmail = (typed: string) => plain(typed).trim().toLowerCase();

export const isEmail = (email: string) => email.length <= MAX_EMAIL_LENGTH && EMAIL.test(email);

/** Codes get pasted with the spaces or dashes that made them easier to read. */
export const cleanCode = (typed: string) => plain(typed).replace(/[\s-]/g, '');
