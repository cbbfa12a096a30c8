export function createCustomTone(overrides = {}) {
  return {
    id: 'custom-1',
    name: 'Big bowl',
    hz: 136.1,
    waveform: 'sine',
    createdAt: '2027-01-05T18:30:00.000Z',
    ...overrides,
  };
}
