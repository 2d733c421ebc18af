// For the portal and the PDFs, which are not translated.

export const DETAIL_SEPARATOR = ' · ';

export function formatNumber(value: number): string {
  return value.toLocaleString('en');
}

/** `noun` is singular and has a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${count === 1 ? noun : `${noun}s`}`;
}

export function formatQuantity(value: number | null, unit: string): string | null {
  return value === null ? null : `${formatNumber(value)} ${unit}`;
}

export function joinDetails(...details: (string | null | undefined)[]): string {
  return details.filter(Boolean).join(DETAIL_SEPARATOR);
}
