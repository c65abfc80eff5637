import { plainText } from './plainText';

const MAX_EMAIL_LENGTH = 254;
const EMAIL = /^[^\s@<>()[\],;:"\\]+@(?:[^\s@<>()[\],;:"\\./]+\.)+[^\s@<>()[\],;:"\\./]{2,}$/;

export const cleanEmail = (typed: string) => plainText(typed).toLowerCase();

export const isEmail = (email: string) => email.length <= MAX_EMAIL_LENGTH && EMAIL.test(email);

/** Codes get pasted with the spaces or dashes that made them easier to read. */
export const cleanCode = (typed: string) => plainText(typed).replace(/[\s-]/g, '');
