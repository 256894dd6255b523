// Packages that ship only ES modules, JSX or Flow.
const TO_TRANSFORM = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'nanoid',
  'standard-navigation',
  'yoga-layout',
];

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/app', '<rootDir>/src'],
  testMatch: ['**/*.test.{js,jsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!${TO_TRANSFORM.join('|')})`],
});

// A file's first test also waits for Babel to transform React Native.
module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 60_000 };
