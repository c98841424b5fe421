import { MAX_QUANTITY } from '@/constants/orders';

export type QuantityError = 'invalid' | 'ambiguous' | 'tooLarge';

export type QuantityResult =
  { success: true; value: number | null } | { success: false; error: QuantityError };

/** The server stores quantities with 4 decimals. */
const QUANTITY_SCALE = 10_000;

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** `1.250` is 1250 in German and 1.25 in English. `0,125` has only one reading. */
const AMBIGUOUS_PATTERN = /^0*[1-9]\d*[.,]\d{3}$/;

/** Converts `quantity` to an integer of ten-thousandths, on which arithmetic is exact. */
export function toFixedPoint(quantity: number): number {
  return Math.round(quantity * QUANTITY_SCALE);
}

export function sumQuantities(quantities: readonly (number | null)[]): number {
  const sum = quantities.reduce<number>((total, value) => total + toFixedPoint(value ?? 0), 0);
  return sum / QUANTITY_SCALE;
}

/** Parses a volume or area with a decimal comma or point. Empty `input` is null. */
export function parseQuantity(input: string): QuantityResult {
  const text = input.trim();
  if (text === '') return { success: true, value: null };
  if (!DECIMAL_PATTERN.test(text)) return { success: false, error: 'invalid' };
  if (AMBIGUOUS_PATTERN.test(text)) return { success: false, error: 'ambiguous' };

  const value = Number(text.replace(',', '.'));
  if (value > MAX_QUANTITY) return { success: false, error: 'tooLarge' };
  return { success: true, value: toFixedPoint(value) / QUANTITY_SCALE };
}

/** Formats `quantity` for a number field, so that `parseQuantity` returns the same value. */
export function formatQuantityInput(quantity: number | null, language: string): string {
  if (quantity === null) return '';
  const text = quantity.toLocaleString(language, { useGrouping: false, maximumFractionDigits: 4 });
  return AMBIGUOUS_PATTERN.test(text) ? `${text}0` : text;
}
