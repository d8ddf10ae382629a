import type { GridFile } from '@fishing-chart/core/chart/gridFile';
import type { Position } from '@fishing-chart/core/geo/position';
import {
  getProgress,
  hasArrived,
  needsNewRoute,
  type Progress,
} from '@fishing-chart/core/routing/guidance';
import { isLineSafe } from '@fishing-chart/core/routing/isLineSafe';
import type { Route } from '@fishing-chart/core/routing/route';
import { searchRoute } from '@fishing-chart/core/routing/searchRoute';
import { getDistanceM } from '@fishing-chart/core/geo/greatCircle';
import { action, makeObservable, observable, observableRef, reaction, runInAction } from 'mobx';
import type { KeyValueStore } from '../../data/KeyValueStore';
import type { Device } from '../../device/device';
import type { Unsubscribe } from '../../device/subscription';
import type { WakeLock } from '../../device/WakeLock';
import type { PositionFeed } from '../position/PositionFeed';
import { GridLoader, type GridRegion } from './GridLoader';
import { routePlanSchema, type RoutePlan, type SearchOutcome } from './routePlan';
import { runInSlices } from './runInSlices';

const STORAGE_KEY = 'route_plan';
/** About one cell: a search from nearer than this to the last one would repeat its answer. */
const MIN_MOVE_BETWEEN_SEARCHES_M = 20;

type RouteDevice = Pick<Device, 'clock' | 'crashReporter' | 'files'>;

/**
 * The active route. Only its plan is stored: the search is repeated after a restart and whenever
 * the charts change, so a route on screen has always been checked against the charts on screen.
 */
export class RouteStore {
  plan: RoutePlan | null = null;
  /** Null until the plan's first search ends. */
  outcome: SearchOutcome | null = null;
  /** As of the latest fix. Null unless the boat is being guided along a route. */
  progress: Progress | null = null;
  hasArrived = false;
  /** The boat has left the route, and no new one has been found from where it is. */
  isOffRoute = false;

  private search: AbortController | null = null;
  private lastSearchStart: Position | null = null;
  private gridFiles: GridFile[] = [];
  private readonly gridLoader: GridLoader;
  private readonly subscriptions: Unsubscribe[];

  private constructor(
    private readonly device: RouteDevice,
    private readonly keyValues: KeyValueStore,
    private readonly packs: { regions: GridRegion[] },
    private readonly position: PositionFeed,
    wakeLock: WakeLock,
  ) {
    makeObservable<this, 'search' | 'showPlan' | 'updateProgress'>(this, {
      plan: observableRef,
      outcome: observableRef,
      progress: observableRef,
      hasArrived: observable,
      isOffRoute: observable,
      search: observableRef,
      showPlan: action,
      updateProgress: action,
    });
    this.gridLoader = new GridLoader(device.files);
    this.subscriptions = [
      position.watchFixes(() => this.updateProgress()),
      reaction(
        () => packs.regions,
        () => this.showPlan(this.plan),
      ),
      wakeLock.holdWhile(() => this.isGuiding),
    ];
  }

  static async open(
    device: RouteDevice,
    keyValues: KeyValueStore,
    packs: { regions: GridRegion[] },
    position: PositionFeed,
    wakeLock: WakeLock,
  ): Promise<RouteStore> {
    const plan = await keyValues.get(STORAGE_KEY, routePlanSchema);
    const store = new RouteStore(device, keyValues, packs, position, wakeLock);
    store.showPlan(plan);
    return store;
  }

  get route(): Route | null {
    return this.outcome?.status === 'ok' ? this.outcome : null;
  }

  get isGuiding(): boolean {
    return this.plan?.originName === null;
  }

  get isSearching(): boolean {
    return this.search !== null;
  }

  /** Replaces any active route. Resolves once the plan is stored; the search may still be running. */
  setPlan(plan: RoutePlan): Promise<void> {
    this.showPlan(plan);
    return this.keyValues.set(STORAGE_KEY, plan);
  }

  /** Begins to guide the boat along a route that was planned from a spot. */
  async startGuiding(): Promise<void> {
    if (!this.plan) return;
    const plan = { ...this.plan, originName: null };
    runInAction(() => (this.plan = plan));
    this.updateProgress();
    await this.keyValues.set(STORAGE_KEY, plan);
  }

  endRoute(): Promise<void> {
    this.showPlan(null);
    return this.keyValues.delete(STORAGE_KEY);
  }

  close(): void {
    this.showPlan(null);
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private showPlan(plan: RoutePlan | null): void {
    this.search?.abort();
    this.search = null;
    this.plan = plan;
    this.outcome = null;
    this.progress = null;
    this.hasArrived = false;
    this.isOffRoute = false;
    if (plan) this.startSearch(plan);
  }

  private updateProgress(): void {
    const { plan, route } = this;
    const fix = this.position.currentFix;
    if (!plan || !fix || !this.isGuiding) return;
    const boat = { lat: fix.lat, lon: fix.lon };
    this.hasArrived = hasArrived(boat, plan.to, this.hasArrived);
    if (route) {
      // A boat that is off the route may rejoin it anywhere, as when it is towed to the ramp.
      const minLegIndex = this.isOffRoute ? 0 : (this.progress?.legIndex ?? 0);
      const progress = getProgress(route, boat, minLegIndex);
      const lineToTurn = { from: boat, to: progress.nextTurn, safeDepthM: plan.safeDepthM };
      this.progress = progress;
      this.isOffRoute =
        !this.hasArrived &&
        needsNewRoute(route, progress, () => isLineSafe(this.gridFiles, lineToTurn));
    }

    if (this.outcome?.status === 'chart_unreadable') return;
    const needsRoute = route ? this.isOffRoute : !this.hasArrived;
    const movedM = getDistanceM(this.lastSearchStart ?? plan.from, boat);
    if (needsRoute && !this.isSearching && movedM >= MIN_MOVE_BETWEEN_SEARCHES_M) {
      this.startSearch({ ...plan, from: boat });
    }
  }

  private startSearch(plan: RoutePlan): void {
    const search = new AbortController();
    this.search = search;
    this.lastSearchStart = plan.from;
    void this.findOutcome(plan, search.signal).then(
      action((outcome: SearchOutcome | null) => {
        if (!outcome || search.signal.aborted) return;
        this.search = null;
        // A boat that has strayed into the shallows still needs to see the route that it left.
        if (outcome.status === 'ok' || !this.route) this.acceptOutcome(outcome, plan.from);
        this.updateProgress();
      }),
    );
  }

  private async findOutcome(plan: RoutePlan, signal: AbortSignal): Promise<SearchOutcome | null> {
    try {
      const gridFiles = await this.gridLoader.loadGrids(this.packs.regions, [plan.from, plan.to]);
      if (signal.aborted) return null;
      this.gridFiles = gridFiles;
      return await runInSlices(searchRoute(gridFiles, plan), this.device.clock, signal);
    } catch (error) {
      this.device.crashReporter.reportError(error);
      return { status: 'chart_unreadable' };
    }
  }

  private acceptOutcome(outcome: SearchOutcome, from: Position): void {
    this.outcome = outcome;
    this.progress = null;
    this.isOffRoute = false;
    if (!this.plan || this.plan.from === from) return;
    this.plan = { ...this.plan, from };
    this.keyValues
      .set(STORAGE_KEY, this.plan)
      .catch((error: unknown) => this.device.crashReporter.reportError(error));
  }
}
