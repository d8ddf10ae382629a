import { ingestSource } from './ingestSource';
import { renderGrid, renderTiles } from './renderRegion';

const tasks = { ingestSource, renderGrid, renderTiles };

export type Tasks = typeof tasks;

export default function runTask({ name, input }: { name: keyof Tasks; input: never }) {
  return tasks[name](input);
}
