export * from './comparing.js';
export * from './diagrams.js';
export * from './draws.js';
export * from './equations.js';
export * from './stories.js';
