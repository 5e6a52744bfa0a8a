const MIN_WEIGHT_KG = 0.1;
const MAX_WEIGHT_KG = 30;
const WEIGHT_PATTERN = /^(\d+(?:[.,]\d*)?|[.,]\d+)\s*(?:(?:kg|kilo(?:gram(?:me)?)?)s?\.?)?$/i;

/**
 * Parses kilograms with a decimal point or comma and an optional English or French unit. Returns
 * null for any other `text`, and for a weight outside `MIN_WEIGHT_KG` to `MAX_WEIGHT_KG`.
 */
export function parseWeightKg(text: string): number | null {
  const numberText = WEIGHT_PATTERN.exec(text.trim())?.[1];
  if (!numberText) return null;
  const weightKg = Number(numberText.replace(',', '.'));
  return weightKg >= MIN_WEIGHT_KG && weightKg <= MAX_WEIGHT_KG ? weightKg : null;
}
