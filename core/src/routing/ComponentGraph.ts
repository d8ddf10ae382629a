import { EAST, NORTH, SIDES, SOUTH, WEST } from '../chart/borderRuns';
import { GRID_TILE_SIZE } from '../chart/lattice';
import type { SearchNode } from './aStar';
import type { Point } from './point';
import { toKey, type SafeWater, type Square } from './SafeWater';

/** A connected area of safe water within one tile. Its point is the tile's north-west corner. */
export interface Component extends SearchNode {
  /** Null for water that does not reach the border of its tile. */
  tile: Tile | null;
  portals: Portal[];
}

/** A point on the border between two tiles, with safe water on both sides. */
export interface Portal extends SearchNode {
  first: Component;
  second: Component;
  /** Dangers on both sides leave no room for the margin. */
  isNarrow: boolean;
}

interface Tile {
  column: number;
  row: number;
  /** For each side, its safe stretches in order. */
  spans: Span[][];
  /** How often the border passes from safe to blocked: a sign of how foul the tile is. */
  obstacleCount: number;
  /** The portals on all four sides exist. */
  isLinked: boolean;
}

interface Span {
  start: number;
  end: number;
  component: Component;
}

const COLUMN_STEPS = [0, 1, 0, -1] as const;
const ROW_STEPS = [-1, 0, 1, 0] as const;
const OPPOSITE_SIDES = [SOUTH, WEST, NORTH, EAST] as const;

/** A portal beside a danger keeps this many cells from it, as a route would. */
const PORTAL_INSET = 2;
/** Portals in open water sit a quarter of a side from each corner, which spaces them evenly. */
const CORNER_INSET = GRID_TILE_SIZE / 4;
const MIN_PORTAL_SPACING = 12;

/**
 * The coarse graph of safe water, built from the stored border runs for only those tiles that a
 * search reaches. It is exact about what is connected, and approximate about distance.
 */
export class ComponentGraph {
  private readonly tiles = new Map<number, Tile>();
  private readonly componentsBySquare = new Map<number, Component>();
  private nextKey = 0;

  constructor(readonly water: SafeWater) {}

  /** Floods outward from the safe cell at `point` until it meets the tile's border. */
  getComponentAt(point: Point): Component {
    const first = this.water.getSquareAt(point);
    const squares = new Map([[toKey(first.west, first.north), first]]);
    let component: Component | undefined;
    for (const [key, square] of squares) {
      component = this.componentsBySquare.get(key) ?? this.findBorderComponent(square);
      if (component) break;
      for (const neighbor of this.water.listSafeNeighbors(square)) {
        squares.set(toKey(neighbor.west, neighbor.north), neighbor);
      }
    }
    component ??= this.createComponent(point.x, point.y, null);
    for (const key of squares.keys()) this.componentsBySquare.set(key, component);
    return component;
  }

  getPortals({ tile, portals }: Component): readonly Portal[] {
    if (tile && !tile.isLinked) {
      SIDES.forEach((side) => this.linkSide(tile, side));
      tile.isLinked = true;
    }
    return portals;
  }

  private findBorderComponent({ west, north, size }: Square): Component | undefined {
    const tile = this.getTile(
      Math.floor(west / GRID_TILE_SIZE),
      Math.floor(north / GRID_TILE_SIZE),
    );
    const offsetX = west - tile.column * GRID_TILE_SIZE;
    const offsetY = north - tile.row * GRID_TILE_SIZE;
    const findOnSide = (side: number, offset: number) =>
      tile.spans[side]!.find((span) => offset < span.end)?.component;
    if (offsetY === 0) return findOnSide(NORTH, offsetX);
    if (offsetX === 0) return findOnSide(WEST, offsetY);
    if (offsetY + size === GRID_TILE_SIZE) return findOnSide(SOUTH, offsetX);
    if (offsetX + size === GRID_TILE_SIZE) return findOnSide(EAST, offsetY);
    return undefined;
  }

  private getTile(column: number, row: number): Tile {
    const key = toKey(column, row);
    let tile = this.tiles.get(key);
    if (!tile) {
      tile = this.readTile(column, row);
      this.tiles.set(key, tile);
    }
    return tile;
  }

  private readTile(column: number, row: number): Tile {
    const { grid, minSafeCell } = this.water;
    const { file, pattern } = grid.getTile(column, row);
    const { patternRunOffsets, runLastOffsets, runCells, runParents, runParentCells } = file;
    const firstRun = patternRunOffsets[pattern]!;
    const tile: Tile = { column, row, spans: [], obstacleCount: 0, isLinked: false };
    const componentsByRoot: Component[] = [];

    let run = firstRun;
    while (tile.spans.length < SIDES.length) {
      const spans: Span[] = [];
      let span: Span | null = null;
      for (let start = 0; start < GRID_TILE_SIZE; run++) {
        const end = runLastOffsets[run]! + 1;
        if (runCells[run]! < minSafeCell) {
          if (span) tile.obstacleCount++;
          span = null;
        } else if (span) {
          span.end = end;
        } else {
          let root = run - firstRun;
          while (runParentCells[firstRun + root]! >= minSafeCell)
            root = runParents[firstRun + root]!;
          componentsByRoot[root] ??= this.createComponent(
            column * GRID_TILE_SIZE,
            row * GRID_TILE_SIZE,
            tile,
          );
          span = { start, end, component: componentsByRoot[root]! };
          spans.push(span);
        }
        start = end;
      }
      tile.spans.push(spans);
    }
    return tile;
  }

  private createComponent(x: number, y: number, tile: Tile | null): Component {
    return { key: this.nextKey++, x, y, tile, portals: [] };
  }

  /** Adds portals wherever a safe span of `tile` overlaps one of its neighbor on `side`. */
  private linkSide(tile: Tile, side: (typeof SIDES)[number]): void {
    const neighbor = this.getTile(tile.column + COLUMN_STEPS[side], tile.row + ROW_STEPS[side]);
    if (neighbor.isLinked) return;
    const spans = tile.spans[side]!;
    const neighborSpans = neighbor.spans[OPPOSITE_SIDES[side]]!;
    for (let index = 0; index < spans.length; index++) {
      for (let neighborIndex = 0; neighborIndex < neighborSpans.length; neighborIndex++) {
        this.linkSpans(spans[index]!, neighborSpans[neighborIndex]!);
      }
    }
  }

  private linkSpans(first: Span, second: Span): void {
    const start = Math.max(first.start, second.start);
    const end = Math.min(first.end, second.end);
    if (start >= end) return;
    const lowOffset = start === 0 ? CORNER_INSET : start + PORTAL_INSET;
    const highOffset = end - 1 - (end === GRID_TILE_SIZE ? CORNER_INSET : PORTAL_INSET);
    if (highOffset - lowOffset < MIN_PORTAL_SPACING) {
      const isNarrow = start > 0 && end < GRID_TILE_SIZE && end - start <= 2 * PORTAL_INSET;
      this.addPortal(first.component, second.component, Math.floor((start + end) / 2), isNarrow);
    } else {
      this.addPortal(first.component, second.component, lowOffset, false);
      this.addPortal(first.component, second.component, highOffset, false);
    }
  }

  private addPortal(first: Component, second: Component, offset: number, isNarrow: boolean): void {
    // The shared side starts at the north-west corner of the eastern or southern tile.
    const x = first.x === second.x ? first.x + offset + 0.5 : Math.max(first.x, second.x);
    const y = first.y === second.y ? first.y + offset + 0.5 : Math.max(first.y, second.y);
    const portal = { key: this.nextKey++, x, y, first, second, isNarrow };
    first.portals.push(portal);
    second.portals.push(portal);
  }
}
