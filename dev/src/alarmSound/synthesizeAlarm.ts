export const SAMPLE_RATE_HZ = 16_000;
/** The sound repeats with this period, and loops without a click. */
export const CYCLE_DURATION_S = 2;

/** A low square wave wakes sleepers best; a high one is loudest on a phone's speaker. */
const PULSE_FREQUENCIES_HZ = [520, 1560, 520, 1560, 520, 1560];
const PULSE_PERIOD_S = 0.28;
const PULSE_DURATION_S = 0.24;
const RAMP_DURATION_S = 0.005;
const AMPLITUDE = 0.98;

/** Sums the odd harmonics below the Nyquist frequency. The result is within [-1, 1]. */
function sampleSquareWave(frequencyHz: number, timeS: number): number {
  let sum = 0;
  for (let harmonic = 1; harmonic * frequencyHz < SAMPLE_RATE_HZ / 2; harmonic += 2) {
    sum += Math.sin(2 * Math.PI * harmonic * frequencyHz * timeS) / harmonic;
  }
  return sum;
}

function sampleCycle(timeS: number): number {
  const frequencyHz = PULSE_FREQUENCIES_HZ[Math.floor(timeS / PULSE_PERIOD_S)];
  const pulseTimeS = timeS % PULSE_PERIOD_S;
  if (frequencyHz === undefined || pulseTimeS > PULSE_DURATION_S) return 0;
  const edgeDistanceS = Math.min(pulseTimeS, PULSE_DURATION_S - pulseTimeS);
  const gain = AMPLITUDE * Math.min(1, edgeDistanceS / RAMP_DURATION_S);
  return gain * sampleSquareWave(frequencyHz, pulseTimeS);
}

export function synthesizeAlarm(durationS: number): Float32Array<ArrayBuffer> {
  const cycleSampleCount = CYCLE_DURATION_S * SAMPLE_RATE_HZ;
  return Float32Array.from({ length: durationS * SAMPLE_RATE_HZ }, (_, index) =>
    sampleCycle((index % cycleSampleCount) / SAMPLE_RATE_HZ),
  );
}
