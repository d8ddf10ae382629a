import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import wavefile from 'wavefile';
import { ROOT_DIRECTORY } from '../paths';
import { CYCLE_DURATION_S, SAMPLE_RATE_HZ, synthesizeAlarm } from './synthesizeAlarm';

/** Android loops the sound. iOS plays it once, and only if it is shorter than 30 s. */
const DURATIONS_S_BY_PATH = {
  'app/android/app/src/main/res/raw/anchor_alarm.wav': CYCLE_DURATION_S,
  'app/ios/FishingChart/anchor_alarm.wav': 14 * CYCLE_DURATION_S,
};

for (const [relativePath, durationS] of Object.entries(DURATIONS_S_BY_PATH)) {
  const sound = new wavefile.WaveFile();
  sound.fromScratch(1, SAMPLE_RATE_HZ, '32f', synthesizeAlarm(durationS));
  sound.toBitDepth('16');
  const outputPath = join(ROOT_DIRECTORY, relativePath);
  await mkdir(dirname(outputPath), { recursive: true });
  await writeFile(outputPath, sound.toBuffer());
}
