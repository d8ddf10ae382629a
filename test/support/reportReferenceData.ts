import { findReferenceData } from '@fishing-chart/core/test-support/referenceData';

export default function reportReferenceData() {
  if (findReferenceData() === null) {
    console.warn(
      'Skipping the tests on real charts, tides, forecasts, sky tables and waypoint files: set REFERENCE_DATA to run them.',
    );
  }
}
