import { i18n } from '@/locales';

import { createQuantitySchema, createRequiredTextSchema } from './fieldSchemas';

const t = i18n.getFixedT('en');

test.each([
  ['1.250', '1.250 is ambiguous. Write 1250 or 1.25.'],
  ['1,125', '1,125 is ambiguous. Write 1125 or 1,1250.'],
  ['120.000', '120.000 is ambiguous. Write 120000 or 120.'],
])('the message for %p offers both readings', (input, message) => {
  expect(createQuantitySchema(t).safeParse(input).error.issues[0].message).toBe(message);
});

test.each([
  [2000, true],
  [2001, false],
])('a text of %i emoji fits a limit of 2,000: %p', (count, expected) => {
  expect(createRequiredTextSchema(t, 2000).safeParse('🌲'.repeat(count)).success).toBe(expected);
});

test('whitespace alone is an empty text', () => {
  expect(createRequiredTextSchema(t, 2000).safeParse(' \n').success).toBe(false);
});
