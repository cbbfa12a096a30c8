import {
  findSignInCode,
  isValidPostText,
  measureTextLength,
  normalizeEmail,
  parseCodeInput,
} from '../inputRules';

it('measures trimmed text in code points', () => {
  expect(measureTextLength(' 🎸é\n')).toBe(2);
});

it.each([
  ['1,000 emoji', '🎸'.repeat(1000), true],
  ['1,000 letters between spaces', ` ${'a'.repeat(1000)} `, true],
  ['1,001 letters', 'a'.repeat(1001), false],
  ['white space', ' \n', false],
])('validates a post of %s', (_name, text, expected) => {
  expect(isValidPostText(text)).toBe(expected);
});

it('removes spaces and capitals from an address', () => {
  expect(normalizeEmail(' Name@Example. com\u00a0')).toBe('name@example.com');
});

it.each([
  ['123 456', '123456'],
  ['123-456', '123456'],
  ['１２３４５６', '123456'],
  ['Valid for 10 minutes: 012345.', '012345'],
  ['12a', '12'],
  ['1234567', '123456'],
])('reads the code input %j as %s', (text, expected) => {
  expect(parseCodeInput(text)).toBe(expected);
});

it('finds no code in a longer number', () => {
  expect(findSignInCode('Order 12345678')).toBeNull();
});
