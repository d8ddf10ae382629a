import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import alarmCommand from '../../src/inspect/commands/alarm';

const TRACE = { anchor: { lat: -36.8, lon: 174.8 }, radiusM: 100, endS: 90, fixes: [] };

async function inspectTrace(trace) {
  const directory = await mkdtemp(join(tmpdir(), 'trace-'));
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, 'trace.json'), JSON.stringify(trace));
  await alarmCommand.parseAsync([join(directory, 'trace.json')], { from: 'user' });
  return JSON.parse(log.mock.calls[0][0]);
}

test('prints the onsets as JSON', async () => {
  expect(await inspectTrace(TRACE)).toEqual([{ atS: 60, alarm: 'gps_lost' }]);
});

test('refuses a radius out of range, naming the field', async () => {
  await expect(inspectTrace({ ...TRACE, radiusM: 5 })).rejects.toThrow(/20 to 2000[^]*radiusM/);
});
