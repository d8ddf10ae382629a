import { LAND_CELL, toDepthCell } from '@fishing-chart/core/chart/gridCell';
import { searchRoute } from '@fishing-chart/core/routing/searchRoute';
import { completeSteps } from '@fishing-chart/core/routing/steps';
import { TestLattice } from '@fishing-chart/core/test-support/testGrid';

/** Routes from a ramp, round a headland and under a bridge. */
export default function summarizeRoute(bridgeName: string) {
  const chart = new TestLattice();
  const lines = [[chart.toPosition(60, 80), chart.toPosition(60, 128)]];
  const file = chart.createFile({
    width: 128,
    height: 128,
    getCell: (column, row) =>
      column < 9 || (column === 60 && row < 80) ? LAND_CELL : toDepthCell(5),
    overheads: [{ kind: 'bridge', name: bridgeName, clearanceM: 9, lines }],
  });
  const request = {
    from: chart.toPosition(7.5, 20.5),
    to: chart.toPosition(110.5, 20.5),
    safeDepthM: 2,
  };
  const route = completeSteps(searchRoute([file], request));
  return { distanceM: Math.round(route.distanceM), overheadName: route.overheads[0].name };
}
