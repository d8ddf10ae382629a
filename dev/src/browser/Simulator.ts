import type { PermissionName, PermissionStatus } from '@fishing-chart/app/device/permissions';
import { getDestination } from '@fishing-chart/core/geo/greatCircle';
import type { Position } from '@fishing-chart/core/geo/position';
import { KNOTS_PER_MPS } from '@fishing-chart/core/geo/units';
import { action, makeObservable, observableRef, observableShallow } from 'mobx';
import { DEFAULT_BOAT_POSITION } from '../practice/practicePositions';
import { steerBoat } from '../routing/steerBoat';
import type { PhoneStorage } from './PhoneStorage';

export interface SimulatorState {
  position: Position;
  courseDeg: number;
  speedKn: number;
  /** Steers by the app's directions in place of `courseDeg`. */
  isFollowingRoute: boolean;
  accuracyM: number;
  isGpsOn: boolean;
  isLocationPrecise: boolean;
  hasSignal: boolean;
  isForeground: boolean;
  isKeptAwake: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  freeBytes: number;
}

const INITIAL_STATE: SimulatorState = {
  position: DEFAULT_BOAT_POSITION,
  courseDeg: 20,
  speedKn: 0,
  isFollowingRoute: false,
  accuracyM: 5,
  isGpsOn: true,
  isLocationPrecise: true,
  hasSignal: true,
  isForeground: true,
  isKeptAwake: false,
  permissions: { location: 'granted', notifications: 'granted', camera: 'granted' },
  freeBytes: 8e9,
};

const STORAGE_KEY = 'simulator';

/** The world around one simulated phone. Its state survives a restart of the app. */
export class Simulator {
  readonly state: SimulatorState;
  /** Text that the app passed to the share sheet, and URLs that it opened. */
  outgoingTexts: string[] = [];

  constructor(private readonly storage: PhoneStorage) {
    const storedState = storage.getJson<SimulatorState>(STORAGE_KEY);
    this.state = { ...INITIAL_STATE, ...storedState, isForeground: true, isKeptAwake: false };
    makeObservable(this, {
      state: observableShallow,
      outgoingTexts: observableRef,
      update: action,
      recordOutgoingText: action,
    });
  }

  update(changes: Partial<SimulatorState>): void {
    Object.assign(this.state, changes);
    this.storage.setJson(STORAGE_KEY, this.state);
  }

  setPermission(name: PermissionName, status: PermissionStatus): void {
    this.update({ permissions: { ...this.state.permissions, [name]: status } });
  }

  advanceBoat(durationS: number, nextTurn?: Position): void {
    const { position, courseDeg, speedKn, isFollowingRoute } = this.state;
    if (speedKn === 0) return;
    const distanceM = (speedKn / KNOTS_PER_MPS) * durationS;
    if (isFollowingRoute && nextTurn) this.update(steerBoat(position, nextTurn, distanceM));
    else this.update({ position: getDestination(position, courseDeg, distanceM) });
  }

  recordOutgoingText(text: string): void {
    this.outgoingTexts = [...this.outgoingTexts, text];
  }
}
