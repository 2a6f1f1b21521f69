/** Absorbs binary floating-point error, so that 62.49999999999999 (exactly 62.5) rounds up. */
const TIE_TOLERANCE = 1e-9;

/** The one rounding rule behind displayed values, stages, BMI categories and colors. */
export function roundHalfUp(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.floor(value * scale + 0.5 + TIE_TOLERANCE) / scale;
}
