import { getCellAt, type ForecastCell } from '../forecast/cells';
import type { Position } from '../geo/position';
import { getMapValue } from './quadtreeMap';
import { readTidesIndex, readTideTurns, type TidesIndex } from './tidesFile';
import { applyCorrection, type TideStation } from './tideStation';
import { TideTable, type TideTurn } from './TideTable';

/** Reads the base pack's tides file. */
export class TideAtlas {
  private readonly index: TidesIndex;
  private readonly tablesByName = new Map<string, TideTable>();

  constructor(private readonly file: Uint8Array) {
    this.index = readTidesIndex(file);
  }

  get stations(): readonly TideStation[] {
    return this.index.stations;
  }

  /** The nearest station over water; null outside New Zealand's waters. */
  findStation(position: Position): TideStation | null {
    const stationIndex = getMapValue(this.index.stationMap, position);
    return stationIndex === null ? null : this.stations[stationIndex]!;
  }

  /** The nearest forecast cell over water whose center is clear of the coast; null if none is near. */
  findOpenWaterCell(position: Position): ForecastCell | null {
    const offsetIndex = getMapValue(this.index.openWaterMap, position);
    if (offsetIndex === null) return null;
    const offset = this.index.openWaterOffsets[offsetIndex]!;
    const { row, column } = getCellAt(position);
    return { row: row + offset.row, column: column + offset.column };
  }

  getTable(station: TideStation): TideTable {
    let table = this.tablesByName.get(station.name);
    if (!table) {
      table = new TideTable(this.loadTurns(station));
      this.tablesByName.set(station.name, table);
    }
    return table;
  }

  private loadTurns({ name, correction }: TideStation): TideTurn[] {
    if (!correction) return readTideTurns(this.file, name);
    const standardPort = this.stations.find((port) => port.name === correction.standardPortName);
    if (!standardPort) throw new Error(`The standard port of ${name} is not in the tides file.`);
    return this.getTable(standardPort).turns.map((turn) => applyCorrection(turn, correction));
  }
}
