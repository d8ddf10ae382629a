/** NZGD49, which Garmin calls `Geodetic Datum '49`: the datum of old charts and their marks. */
export const OLD_DATUM_PATTERN = /\b(?:nzgd|geodetic datum) ?['’]?(?:19)?49\b/i;

export const OLD_DATUM_DOUBT =
  'This names the old NZGD49 datum. Positions are read as WGS 84, so they may be 200 m out.';
