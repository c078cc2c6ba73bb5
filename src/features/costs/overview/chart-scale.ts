const TICK_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/**
 * Returns the distance between the chart's two gridlines: a round number of whole major units
 * such that two of them cover `maxAmountMinor`.
 */
export function computeTickMinor(maxAmountMinor: number, currencyExponent: number): number {
  const minorPerMajor = 10 ** currencyExponent;
  const minimumTick = Math.max(1, maxAmountMinor / minorPerMajor / 2);
  const magnitude = 10 ** Math.floor(Math.log10(minimumTick));
  const tick = TICK_MULTIPLIERS.map((multiplier) => multiplier * magnitude).find(
    (candidate) => Number.isInteger(candidate) && candidate >= minimumTick,
  );
  return (tick ?? 10 * magnitude) * minorPerMajor;
}
