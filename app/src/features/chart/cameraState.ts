import { compareStructural, reaction } from 'mobx';
import { z } from 'zod';
import type { KeyValueStore } from '../../data/KeyValueStore';

const STORAGE_KEY = 'chartCamera';

const cameraStateSchema = z.object({
  center: z.object({ lat: z.number(), lon: z.number() }),
  zoom: z.number(),
  isCourseUp: z.boolean(),
});

/** What the chart's camera keeps between launches. */
export type CameraState = z.infer<typeof cameraStateSchema>;

const NEW_ZEALAND_VIEW: CameraState = {
  center: { lat: -41, lon: 172.5 },
  zoom: 4,
  isCourseUp: false,
};

export async function loadCameraState(keyValues: KeyValueStore): Promise<CameraState> {
  return (await keyValues.get(STORAGE_KEY, cameraStateSchema)) ?? NEW_ZEALAND_VIEW;
}

/** Rounds to about a kilometer, so that following the boat does not write on every fix. */
function roundCameraState({ center, zoom, isCourseUp }: CameraState): CameraState {
  const roundValue = (value: number) => Number(value.toFixed(2));
  return {
    center: { lat: roundValue(center.lat), lon: roundValue(center.lon) },
    zoom: roundValue(zoom),
    isCourseUp,
  };
}

export function persistCameraState(keyValues: KeyValueStore, getState: () => CameraState): void {
  reaction(
    () => roundCameraState(getState()),
    // A failed write only changes where the next launch starts.
    (state) => void keyValues.set(STORAGE_KEY, state).catch(() => {}),
    { equals: compareStructural },
  );
}
