import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import pLimit from 'p-limit';
import { invalidFields } from '../http/errors.js';

// Argon2id is the library's default. The cost is 19 MiB and two passes.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// A rush of sign-ins must leave memory, and Node's threads, for children's practice.
const inTurn = pLimit(2);

// Keyboards differ in how they spell "é".
const normalize = (secret) => secret.normalize('NFKC');

export const hashSecret = (secret) => inTurn(hash, normalize(secret), COST);

/** With no stored hash it takes as long to say no, so that timing gives no account away. */
export async function matchesSecret(storedHash, secret) {
  if (storedHash) return inTurn(verify, storedHash, normalize(secret));
  await hashSecret(secret);
  return false;
}

// The list leaves out short repeats, such as 00000000 and 12341234.
const isCommon = (password) =>
  dictionary.passwords.includes(password) || /^(.{1,4})\1{1,11}$/.test(password);

export function hashNewPassword(password) {
  if (isCommon(normalize(password).toLowerCase())) {
    throw invalidFields({ password: 'That password is too common. Try a few unrelated words.' });
  }
  return hashSecret(password);
}
