import { hash, randomBytes, randomInt } from 'node:crypto';

const ALPHABET = '0123456789abcdefghjkmnpqrstvwxyz';

/** A random id, five bits a character. */
export const newId = (length = 16): string =>
  Array.from({ length }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');

export const newToken = (): string => randomBytes(32).toString('base64url');

export const digest = (data: string | Buffer): string => hash('sha256', data, 'hex');
