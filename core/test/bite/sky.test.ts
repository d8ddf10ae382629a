import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { getMoonPhase, listDaylight, listMoonEvents, listSunEvents } from '../../src/bite/sky';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time/durations';
import { findReferenceData } from '../support/referenceData';

const referenceDirectory = findReferenceData();
/** Beyond this, a body can graze the horizon or rise twice in a day. New Zealand ends at 53° S. */
const MAX_LATITUDE = 61;

it('lists one span of daylight for each day across a clock change', () => {
  const startMs = Date.parse('2027-04-02T00:00+13:00');
  const daylight = listDaylight(
    { lat: -43.95, lon: -176.56 },
    { startMs, endMs: startMs + 5 * DAY_MS },
  );
  expect(daylight.map(({ startMs, endMs }) => Math.floor((endMs - startMs) / HOUR_MS))).toEqual([
    11, 11, 11, 11, 11,
  ]);
});

describe.skipIf(!referenceDirectory)('against the US Naval Observatory', () => {
  function readSkyFile(fileName) {
    return readFileSync(join(referenceDirectory, 'sky', fileName), 'utf8');
  }

  function readRows(fileName) {
    return readSkyFile(fileName)
      .trim()
      .split('\n')
      .map((line) => line.trim().split(/\s+/));
  }

  function listMissedEvents(events) {
    return events.filter(({ position, type, timeMs }) => {
      const listEvents = type.startsWith('sun') ? listSunEvents : listMoonEvents;
      const range = { startMs: timeMs - MINUTE_MS, endMs: timeMs + MINUTE_MS };
      return !listEvents(position, range).some((event) => event.type === type);
    });
  }

  it('whole years of rises and sets are within 1 minute', () => {
    const events = readRows('usno-riseset.txt')
      .filter(([, , lat, time]) => Math.abs(lat) <= MAX_LATITUDE && !time.startsWith('1750'))
      .map(([body, lon, lat, time, event]) => ({
        position: { lat: Number(lat), lon: Number(lon) },
        type: body.toLowerCase() + (event === 'r' ? 'rise' : 'set'),
        timeMs: Date.parse(time),
      }));
    expect(events.length).toBeGreaterThan(4000);
    expect(listMissedEvents(events)).toEqual([]);
  });

  it('rises, sets and moon transits of 2026 are within 1 minute', () => {
    const { locations, times } = JSON.parse(readSkyFile('usno-horizons-2026.json'));
    const typesByBody = {
      sundata: { Rise: 'sunrise', Set: 'sunset' },
      moondata: { Rise: 'moonrise', Set: 'moonset', 'Upper Transit': 'overhead' },
    };
    const events = [];
    for (const { name, lat, lng } of locations.filter(({ lat }) => Math.abs(lat) <= MAX_LATITUDE)) {
      for (const [date, day] of Object.entries(times[name])) {
        for (const [body, types] of Object.entries(typesByBody)) {
          for (const { phen, time } of day[body].filter(({ phen }) => phen in types)) {
            events.push({
              position: { lat, lon: lng },
              type: types[phen],
              timeMs: Date.parse(`${date}T${time}Z`),
            });
          }
        }
      }
    }
    expect(events.length).toBeGreaterThan(400);
    expect(listMissedEvents(events)).toEqual([]);
  });

  it('the principal phases of 2000 to 2039 are within 90 seconds', () => {
    const rows = readRows('usno-moonphases.txt').filter(([, time]) => /^20[0-3]/.test(time));
    const missedRows = rows.filter(([quarter, time]) => {
      const getQuarter = (offsetMs) => Math.floor(getMoonPhase(Date.parse(time) + offsetMs) * 4);
      return getQuarter(90_000) !== Number(quarter) || getQuarter(-90_000) === Number(quarter);
    });
    expect(rows.length).toBeGreaterThan(150);
    expect(missedRows).toEqual([]);
  });
});
