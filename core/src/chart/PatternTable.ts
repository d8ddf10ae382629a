import { createUniformBorderRuns, type BorderRun } from './borderRuns';
import { NO_DATA_CELL } from './gridCell';
import { getOffsets } from './gridFile';
import { QuadtreePageBuilder } from './quadtree';

interface Pattern {
  page: number;
  provisionalRoot: number;
  borderRuns: BorderRun[];
}

/** Collects the distinct tiles of a grid file. */
export class PatternTable {
  private readonly pageBuilders = [new QuadtreePageBuilder()];
  private readonly patterns: Pattern[] = [];
  private readonly lastPagePatternsByRoot = new Map<number, number>();

  constructor() {
    // Added first, so that its index is NO_DATA_PATTERN.
    this.addPattern(Uint16Array.of(NO_DATA_CELL), createUniformBorderRuns(NO_DATA_CELL));
  }

  /** Returns the pattern's index. */
  addPattern(quadtree: Uint16Array, borderRuns: BorderRun[]): number {
    let page = this.pageBuilders.length - 1;
    if (this.pageBuilders[page]!.isFull) {
      page = this.pageBuilders.push(new QuadtreePageBuilder()) - 1;
      this.lastPagePatternsByRoot.clear();
    }
    const provisionalRoot = this.pageBuilders[page]!.addTree(quadtree);
    const index =
      this.lastPagePatternsByRoot.get(provisionalRoot) ??
      this.patterns.push({ page, provisionalRoot, borderRuns }) - 1;
    this.lastPagePatternsByRoot.set(provisionalRoot, index);
    return index;
  }

  buildArrays() {
    const { patterns } = this;
    const builtPages = this.pageBuilders.map((builder) => builder.buildPage());
    const runs = patterns.flatMap((pattern) => pattern.borderRuns);
    return {
      pages: builtPages.map(({ page }) => page),
      patternPages: Uint16Array.from(patterns, ({ page }) => page),
      patternRoots: Uint16Array.from(
        patterns,
        ({ page, provisionalRoot }) => builtPages[page]!.finalNodes[provisionalRoot]!,
      ),
      patternRunOffsets: getOffsets(patterns.map((pattern) => pattern.borderRuns)),
      runLastOffsets: Uint8Array.from(runs, (run) => run.lastOffset),
      runCells: Uint16Array.from(runs, (run) => run.cell),
      runParents: Uint8Array.from(runs, (run) => run.parent),
      runParentCells: Uint16Array.from(runs, (run) => run.parentCell),
    };
  }
}
