import { formatQuantityInput, parseQuantity, sumQuantities } from './quantity';

describe('parseQuantity', () => {
  test.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    [' 7 ', 7],
    ['0', 0],
    [',5', 0.5],
    ['12,', 12],
    ['0,125', 0.125],
    ['1,2500', 1.25],
    ['1000000', 1_000_000],
  ])('%p is %p', (input, value) => {
    expect(parseQuantity(input)).toEqual({ success: true, value });
  });

  test.each(['', '   '])('%p is null', (input) => {
    expect(parseQuantity(input)).toEqual({ success: true, value: null });
  });

  test.each(['1,2,3', '-1', '1e3', '12 m³', ',', '1.250,5'])('%p is invalid', (input) => {
    expect(parseQuantity(input)).toEqual({ success: false, error: 'invalid' });
  });

  test.each(['1.250', '1,250', '120.000'])('%p is ambiguous', (input) => {
    expect(parseQuantity(input)).toEqual({ success: false, error: 'ambiguous' });
  });

  test('a value over one million is too large', () => {
    expect(parseQuantity('1000000,5')).toEqual({ success: false, error: 'tooLarge' });
  });

  test('more than four decimals are rounded', () => {
    expect(parseQuantity('0,12346')).toEqual({ success: true, value: 0.1235 });
  });
});

describe('formatQuantityInput', () => {
  test('German input has a decimal comma and no grouping', () => {
    expect(formatQuantityInput(1250.5, 'de')).toBe('1250,5');
  });

  test('a value with three decimals is parsed back without an ambiguity error', () => {
    expect(parseQuantity(formatQuantityInput(1.125, 'de'))).toEqual({
      success: true,
      value: 1.125,
    });
  });
});

test('a sum of quantities has no floating-point error', () => {
  expect(sumQuantities([0.1, null, 0.2])).toBe(0.3);
});
