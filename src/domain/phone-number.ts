const EXTENSION_PATTERN =
  /(?:\b(?:ext(?:ension|n)?|poste|loc(?:al)?|p)|(?<![a-z])x|#|,)[\s.:#]*(\d{1,6})\)?\.?\s*$/i;
const MIN_DIGIT_COUNT = 3;
const MAX_DIGIT_COUNT = 15;

/** Returns the `tel:` URL of a phone number as written, or null when `text` is not one number. */
export function buildTelephoneUrl(text: string): string | null {
  const extension = EXTENSION_PATTERN.exec(text)?.[1];
  const number = text.replace(EXTENSION_PATTERN, '').replace(/[^\d+]/g, '');
  if (number.length < MIN_DIGIT_COUNT || number.length > MAX_DIGIT_COUNT) return null;
  // A comma makes the dialler pause before the extension.
  return extension ? `tel:${number},${extension}` : `tel:${number}`;
}
