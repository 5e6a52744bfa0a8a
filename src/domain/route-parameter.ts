/**
 * Escapes each special code unit of `value` as `~` and four hex digits. Percent-encoding fails:
 * expo-router decodes a parameter twice, and encodes each half of a surrogate pair separately.
 */
export function encodeRouteParameter(value: string): string {
  return value.replace(
    /[^\w-]/g,
    (codeUnit) => `~${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function decodeRouteParameter(parameter: string): string {
  return parameter.replace(/~([\da-f]{4})/g, (_escape, hexDigits: string) =>
    String.fromCharCode(Number.parseInt(hexDigits, 16)),
  );
}
