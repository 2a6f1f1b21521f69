/** Digits with at most one decimal comma or point: no sign, exponent or grouping. */
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Returns null unless the whole trimmed text is a decimal number. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** Formats a number for the app language, without grouping. */
export type FormatDecimal = (value: number, minDecimals: number, maxDecimals?: number) => string;
