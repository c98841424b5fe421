import ruleCases from '@/server/tests/rule_cases.json';

import { isStrongPassword } from './password';

it.each(ruleCases.passwords)('$name: valid is $valid', ({ password, valid }) => {
  expect(isStrongPassword(password)).toBe(valid);
});
