import { closeRing, createShape, type Box, type Path, type Shape } from './shape';

const X_AXIS = 0;
const Y_AXIS = 1;
type Axis = typeof X_AXIS | typeof Y_AXIS;

/**
 * Sutherland-Hodgman clipping. It is fast, but a concave polygon keeps zero-width strips along the
 * box, so the box must lie outside whatever is drawn. `Mask` clips exactly.
 */
export function clipToBox(shape: Shape, box: Box): Shape | null {
  const column = clipToRange(shape, X_AXIS, box[0], box[2]);
  return column && clipToRange(column, Y_AXIS, box[1], box[3]);
}

export interface TileContent<Item> {
  column: number;
  row: number;
  items: Item[];
}

/** Yields each non-empty square tile that `box` touches, with the items clipped to it plus `buffer`. */
export function* splitIntoTiles<Item extends { shape: Shape }>(
  allItems: Item[],
  box: Box,
  tileSize: number,
  buffer: number,
): Generator<TileContent<Item>> {
  function* bisect(parentItems: Item[], range: Box): Generator<TileContent<Item>> {
    const [column, row, endColumn, endRow] = range;
    const clipBox: Box = [
      column * tileSize - buffer,
      row * tileSize - buffer,
      endColumn * tileSize + buffer,
      endRow * tileSize + buffer,
    ];
    const items: Item[] = [];
    for (const item of parentItems) {
      const shape = clipToBox(item.shape, clipBox);
      if (shape) items.push(shape === item.shape ? item : { ...item, shape });
    }
    if (items.length === 0) return;

    if (endColumn - column > endRow - row) {
      const middle = Math.floor((column + endColumn) / 2);
      yield* bisect(items, [column, row, middle, endRow]);
      yield* bisect(items, [middle, row, endColumn, endRow]);
    } else if (endRow - row > 1) {
      const middle = Math.floor((row + endRow) / 2);
      yield* bisect(items, [column, row, endColumn, middle]);
      yield* bisect(items, [column, middle, endColumn, endRow]);
    } else {
      yield { column, row, items };
    }
  }

  yield* bisect(allItems, [
    Math.floor(box[0] / tileSize),
    Math.floor(box[1] / tileSize),
    Math.floor(box[2] / tileSize) + 1,
    Math.floor(box[3] / tileSize) + 1,
  ]);
}

function clipToRange(shape: Shape, axis: Axis, min: number, max: number): Shape | null {
  const shapeMin = shape.box[axis];
  const shapeMax = shape.box[axis + 2]!;
  if (shapeMin >= min && shapeMax <= max) return shape;
  if (shapeMin > max || shapeMax < min) return null;

  const paths: Path[] = [];
  for (const path of shape.paths) {
    if (isWithinRange(path, axis, min, max)) paths.push(path);
    else clipPath(path, shape.type === 'polygon', axis, min, max, paths);
  }
  return paths.length > 0 ? createShape(shape.type, paths) : null;
}

function isWithinRange(path: Path, axis: Axis, min: number, max: number): boolean {
  for (let index: number = axis; index < path.length; index += 2) {
    if (path[index]! < min || path[index]! > max) return false;
  }
  return true;
}

function clipPath(
  path: Path,
  isRing: boolean,
  axis: Axis,
  min: number,
  max: number,
  output: Path[],
) {
  let part: Path = [];
  let from = path[axis]!;
  if (from >= min && from <= max) part.push(path[0]!, path[1]!);
  for (let index = 2; index < path.length; index += 2) {
    const to = path[index + axis]!;
    if (from < min && to >= min) addCrossing(part, path, index, axis, min);
    else if (from > max && to <= max) addCrossing(part, path, index, axis, max);

    if (to >= min && to <= max) {
      part.push(path[index]!, path[index + 1]!);
    } else if (to < min ? from >= min : from <= max) {
      addCrossing(part, path, index, axis, to < min ? min : max);
      if (!isRing) {
        output.push(part);
        part = [];
      }
    }
    from = to;
  }
  if (part.length > 0) output.push(isRing ? closeRing(part) : part);
}

/** Appends the point where the segment that ends at `index` reaches `limit` on `axis`. */
function addCrossing(part: Path, path: Path, index: number, axis: Axis, limit: number): void {
  const x0 = path[index - 2]!;
  const y0 = path[index - 1]!;
  const dx = path[index]! - x0;
  const dy = path[index + 1]! - y0;
  if (axis === X_AXIS) part.push(limit, y0 + ((limit - x0) * dy) / dx);
  else part.push(x0 + ((limit - y0) * dx) / dy, limit);
}
