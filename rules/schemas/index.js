// What the forms check is what the server checks.
export * from './account.js';
export * from './child.js';
export { LIMITS, text, uuid } from './fields.js';
export * from './practice.js';
