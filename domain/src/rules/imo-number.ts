const CHECK_DIGIT_WEIGHTS = [7, 6, 5, 4, 3, 2];

/** Reduces `IMO No. 931 9466` to `9319466`. */
export function normalizeImoNumber(text: string): string {
  return text.replace(/[\s.:#-]/g, '').replace(/^imo(number|no)?/i, '');
}

export function hasValidImoCheckDigit(imo: string): boolean {
  const weightedSum = CHECK_DIGIT_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(imo[index]),
    0,
  );
  return weightedSum % 10 === Number(imo[6]);
}
