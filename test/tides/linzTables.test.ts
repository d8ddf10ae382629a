import { readLand } from '@fishing-chart/charts/base/buildBasePack';
import {
  summarizePackFiles,
  updateCatalogue,
  writePackFile,
} from '@fishing-chart/charts/packs/packDirectory';
import { buildTidesFile } from '@fishing-chart/charts/tides/buildTidesFile';
import { parseSecondaryPlaces } from '@fishing-chart/charts/tides/secondaryPlaces';
import { findReferenceData } from '@fishing-chart/core/test-support/referenceData';
import { TideAtlas } from '@fishing-chart/core/tides/TideAtlas';
import { getTimeZone, toWallClock } from '@fishing-chart/core/time/zones';
import { ROOT_DIRECTORY } from '@fishing-chart/dev/paths';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const referenceDirectory = findReferenceData();

/** `2027-01-08T08:44 0.9` for each turn of one file, read without the builder's parser. */
function listPrintedTurns(path) {
  return readFileSync(path, 'latin1')
    .split('\n')
    .slice(3)
    .flatMap((line) => {
      const [day, , month, year] = line.split(',').map((field) => field.trim().padStart(2, '0'));
      return [...line.matchAll(/(\d+:\d\d),\s*(-?[\d.]+)/g)].map(
        ([, time, height]) => `${year}-${month}-${day}T${time.padStart(5, '0')} ${Number(height)}`,
      );
    });
}

describe.skipIf(!referenceDirectory)('LINZ’s tide tables', () => {
  let packsDirectory, tidesDirectory, atlas;

  beforeAll(async () => {
    packsDirectory = mkdtempSync(join(tmpdir(), 'tide-packs-'));
    tidesDirectory = join(referenceDirectory, 'base/tides');
    const land = await readLand(join(referenceDirectory, 'base'));
    const file = await buildTidesFile(tidesDirectory, land.flat());
    const tides = await writePackFile(packsDirectory, 'tides', 'bin', file);
    await updateCatalogue(packsDirectory, {
      base: { ...summarizePackFiles({ tides }), credit: 'LINZ' },
    });
    atlas = new TideAtlas(file);
  });

  afterAll(() => rmSync(packsDirectory, { recursive: true }));

  function inspectTides(...options) {
    const args = [
      '--import',
      'tsx',
      'dev/src/inspect/main.ts',
      'tides',
      packsDirectory,
      ...options,
    ];
    return spawnSync(process.execPath, args, { cwd: ROOT_DIRECTORY, encoding: 'utf8' });
  }

  it('return every turn of every station, to the minute and 0.1 m', () => {
    const stations = atlas.stations.filter((station) => !station.correction);
    expect(stations).toHaveLength(87);
    for (const station of stations) {
      const printedTurns = readdirSync(tidesDirectory)
        .filter((fileName) => fileName.startsWith(`${station.name}_`))
        .flatMap((fileName) => listPrintedTurns(join(tidesDirectory, fileName)));
      const turns = atlas.getTable(station).turns.map(({ timeMs, heightM }) => {
        const wallClock = toWallClock(timeMs, getTimeZone(station));
        return `${wallClock.toISOString().slice(0, 16)} ${heightM}`;
      });
      expect(turns.join('\n'), station.name).toBe([...new Set(printedTurns)].sort().join('\n'));
    }
  });

  it('alternate highs and lows in time order at every station', () => {
    const faultyStations = atlas.stations.filter((station) =>
      atlas
        .getTable(station)
        .turns.some(
          (turn, index, turns) =>
            index > 0 &&
            (turn.type === turns[index - 1].type || turn.timeMs <= turns[index - 1].timeMs),
        ),
    );
    expect(faultyStations).toEqual([]);
  });

  it('keep exactly the secondary places that have no daily table', () => {
    const expectedNames = readFileSync(join(tidesDirectory, 'secondary-ports.csv'), 'utf8')
      .split(/\r?\n/)
      .filter((line) => line.endsWith(','))
      .map((line) => line.split(',')[0]);
    const stations = atlas.stations.filter((station) => station.correction);
    expect(stations.map(({ name }) => name)).toEqual(expectedNames);
  });

  it.each([
    [-36.94, 174.75, /^Onehunga$/],
    [-36.835, 174.765, /^Auckland$|^Devonport/],
    [-41.205, 174.7, /^Mākara Beach$/],
    [-41.32, 174.125, /^Oyster Bay$|Port Underwood/],
    [-35.94, 173.87, /^Dargaville$/],
    [-29.2, -177.95, /Raoul Island$/],
    [-43.9, -176.6, /^Waitangi - Chatham Island$/],
  ])('give %f,%f the station %s', (lat, lon, expectedName) => {
    expect(atlas.findStation({ lat, lon }).name).toMatch(expectedName);
  });

  it('give every station at its own position', () => {
    expect(atlas.stations.filter((station) => atlas.findStation(station) !== station)).toEqual([]);
  });

  it('are read from LINZ’s own layout of the secondary places', () => {
    const text = readFileSync(
      join(referenceDirectory, 'tide-checks/secondaryports2013-14.csv'),
      'utf8',
    );
    const placesByName = Object.fromEntries(
      parseSecondaryPlaces(text).map((place) => [place.name, place]),
    );
    expect(placesByName['Boat Cove'].lon).toBe(-177.9);
    expect(placesByName['Easy Harbour'].correction).toEqual({
      standardPortName: 'BLUFF',
      standardMeanLevelM: 1.73,
      meanLevelM: 1.6,
      rangeRatio: 0.96,
      highDelayMinutes: -120,
      lowDelayMinutes: -121,
      isApproximate: true,
    });
  });

  it('are printed by "inspect tides" with the offsets of a clock change', () => {
    const { station, tides } = JSON.parse(
      inspectTides('--at=-36.94,174.75', '--date=2026-04-05').stdout,
    );
    expect(station).toBe('Onehunga');
    expect(tides).toEqual([
      { t: '2026-04-05T01:15:00+13:00', heightM: 4, type: 'high' },
      { t: '2026-04-05T06:24:00+12:00', heightM: 0.8, type: 'low' },
      { t: '2026-04-05T12:25:00+12:00', heightM: 3.9, type: 'high' },
      { t: '2026-04-05T18:41:00+12:00', heightM: 0.8, type: 'low' },
    ]);
  });

  it('make "inspect tides" refuse a date past their end', () => {
    expect(inspectTides('--at=-36.94,174.75', '--date=2031-01-01')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: 'The tide tables for Onehunga do not cover 2031-01-01.\n',
    });
  });
});
