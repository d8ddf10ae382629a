import { readGridFile, type GridFile } from '@fishing-chart/core/chart/gridFile';
import { METERS_PER_NM } from '@fishing-chart/core/geo/units';
import type { RouteRequest } from '@fishing-chart/core/routing/route';
import { searchRoute } from '@fishing-chart/core/routing/searchRoute';
import { completeSteps } from '@fishing-chart/core/routing/steps';
import { Command } from 'commander';
import { readFileSync } from 'node:fs';
import { printJson, resolveUserPath } from '../../commandLine';
import { listGridPaths } from '../../routing/gridPaths';
import { readRouteCases } from '../../routing/routeCases';

function answerCase(files: GridFile[], request: RouteRequest) {
  const startMs = performance.now();
  const result = completeSteps(searchRoute(files, request));
  const ms = Number((performance.now() - startMs).toFixed(2));
  if (result.status !== 'ok') return { ...result, legs: [], distanceNm: null, ms };
  const { status, waypoints, distanceM, ...details } = result;
  return { status, legs: waypoints, distanceNm: distanceM / METERS_PER_NM, ms, ...details };
}

export default new Command('route')
  .description("Runs the app's router on built packs.")
  .argument('<directory>', 'the output of "charts build"')
  .argument('<cases>', 'a JSON file of [{from, to, safeDepthM}]')
  .action(async (directory: string, casesPath: string) => {
    const gridPaths = await listGridPaths(resolveUserPath(directory));
    const files = gridPaths.map((gridPath) => readGridFile(readFileSync(gridPath)));
    const cases = await readRouteCases(resolveUserPath(casesPath));
    printJson(cases.map((routeCase) => answerCase(files, routeCase)));
  });
