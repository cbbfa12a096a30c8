// The main lobe of a Blackman-Harris window is close to a parabola in dB, so the parabola through
// three bins locates a sine within 0.004 bins and 0.04 dB.

export function isLocalMaximum(levelsDb: Float64Array, bin: number): boolean {
  return levelsDb[bin] > levelsDb[bin - 1] && levelsDb[bin] >= levelsDb[bin + 1];
}

/** Distance in bins from the local maximum `bin` to the vertex of its parabola. */
export function interpolatePeakOffset(levelsDb: Float64Array, bin: number): number {
  const leftDrop = levelsDb[bin] - levelsDb[bin - 1];
  const rightDrop = levelsDb[bin] - levelsDb[bin + 1];
  return (0.5 * (leftDrop - rightDrop)) / (leftDrop + rightDrop);
}

/** A sine between two bins reads at most this much low; a larger correction comes from a noise null. */
const MAX_SCALLOPING_LOSS_DB = 0.9;

/** Level at the vertex, which is `offset` bins from the local maximum `bin`. */
export function interpolatePeakLevel(levelsDb: Float64Array, bin: number, offset: number): number {
  const correctionDb = 0.25 * (levelsDb[bin + 1] - levelsDb[bin - 1]) * offset;
  return levelsDb[bin] + Math.min(correctionDb, MAX_SCALLOPING_LOSS_DB);
}
