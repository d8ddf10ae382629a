import {
  CYCLE_DURATION_S,
  SAMPLE_RATE_HZ,
  synthesizeAlarm,
} from '../../alarmSound/synthesizeAlarm';

/** The sound is made to wake a sleeper, and a developer may be wearing headphones. */
const VOLUME = 0.1;

/** Loops the alarm until the returned function is called. */
export function playAlarmSound(): () => void {
  const context = new AudioContext();
  const samples = synthesizeAlarm(CYCLE_DURATION_S).map((sample) => sample * VOLUME);
  const buffer = new AudioBuffer({ length: samples.length, sampleRate: SAMPLE_RATE_HZ });
  buffer.copyToChannel(samples, 0);
  const source = new AudioBufferSourceNode(context, { buffer, loop: true });
  source.connect(context.destination);
  source.start();
  return () => void context.close();
}
