import { toTideReply } from '@fishing-chart/core/tides/tideReply';
import { fromWallClock, getDayStartMs, getTimeZone } from '@fishing-chart/core/time/zones';
import type { Position } from '@fishing-chart/core/geo/position';
import { wrapLongitude } from '@fishing-chart/core/geo/antimeridian';
import { createTideAtlasReader } from '@fishing-chart/server/forecast/tideAtlasReader';
import { Command } from 'commander';
import { z } from 'zod';
import { printJson, resolveUserPath } from '../../commandLine';

function parseAtOption(text: string): Position {
  const [lat = NaN, lon = NaN, ...rest] = text.split(',').map((part) => Number(part.trim() || NaN));
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 360) || rest.length > 0) {
    throw new Error(`--at must be LAT,LON in decimal degrees, such as -36.84,174.77; got ${text}.`);
  }
  return { lat, lon: wrapLongitude(lon) };
}

export default new Command('tides')
  .description("Prints one local day's highs and lows at the nearest station over water.")
  .argument('<directory>', 'a directory of built packs')
  .requiredOption('--at <lat,lon>', 'a position in decimal degrees')
  .requiredOption('--date <yyyy-mm-dd>', 'the local date')
  .action(async (directory: string, { at, date }: { at: string; date: string }) => {
    const position = parseAtOption(at);
    if (!z.iso.date().safeParse(date).success) {
      throw new Error(`--date must be a date written as YYYY-MM-DD; got ${date}.`);
    }
    const atlas = await createTideAtlasReader(resolveUserPath(directory))();
    if (!atlas) throw new Error(`${directory} has no base pack with tide tables.`);
    const station = atlas.findStation(position);
    if (!station) throw new Error(`${at} is outside the area of the tide tables.`);

    const zone = getTimeZone(station);
    const startMs = fromWallClock(Date.parse(date), zone);
    const turns = atlas
      .getTable(station)
      .listTurns({ startMs, endMs: getDayStartMs(startMs, zone, 1) });
    if (turns.length === 0)
      throw new Error(`The tide tables for ${station.name} do not cover ${date}.`);
    printJson({ station: station.name, tides: turns.map((turn) => toTideReply(turn, zone)) });
  });
