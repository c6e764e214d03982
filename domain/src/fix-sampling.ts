import { calculateDistanceM } from './geo';
import { MINUTE_MS } from './time';
import type { TrackPoint } from './tracking';

const FIX_INTERVAL_MS = MINUTE_MS;
const FIX_DISTANCE_M = 100;

function isFixDue(lastFix: TrackPoint, sample: TrackPoint): boolean {
  // The absolute value keeps recording going after the clock is set back.
  const intervalMs = Math.abs(Date.parse(sample.at) - Date.parse(lastFix.at));
  return intervalMs >= FIX_INTERVAL_MS || calculateDistanceM(lastFix, sample) >= FIX_DISTANCE_M;
}

/** Selects a sample every 60 s or every 100 m, whichever comes first, in order of time. */
export function selectFixSamples<Sample extends TrackPoint>(
  lastFix: TrackPoint | null,
  samples: Sample[],
): Sample[] {
  const sortedSamples = [...samples].sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
  const selectedSamples: Sample[] = [];
  for (const sample of sortedSamples) {
    const previous = selectedSamples.at(-1) ?? lastFix;
    if (!previous || isFixDue(previous, sample)) selectedSamples.push(sample);
  }
  return selectedSamples;
}
