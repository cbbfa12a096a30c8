// Seeded synthetic signals for tests, benchmarks and the dev microphone. No Node imports.
export * from './filters';
export * from './mixing';
export * from './noise';
export * from './tones';
