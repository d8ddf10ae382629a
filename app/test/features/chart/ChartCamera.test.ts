import { getDestination } from '@fishing-chart/core/geo/greatCircle';
import type { Position } from '@fishing-chart/core/geo/position';
import { describe, expect, test } from 'vitest';
import { KeyValueStore } from '../../../src/data/KeyValueStore';
import { ChartCamera } from '../../../src/features/chart/ChartCamera';
import { PositionFeed } from '../../../src/features/position/PositionFeed';
import { openMemoryDatabase } from '../../support/nodeSql';
import { createPositionDevice } from '../../support/positionDevice';

const BOAT = { lat: -36.8, lon: 174.8 };
const REEF = { lat: -36.7, lon: 174.9 };
const PANEL_PADDING = { top: 80, right: 0, bottom: 300, left: 0 };

async function openCamera() {
  const phone = createPositionDevice();
  const keyValues = await KeyValueStore.open(await openMemoryDatabase());
  const camera = await ChartCamera.open(keyValues, await PositionFeed.start(phone.device));
  phone.emitFix(BOAT);
  return { phone, keyValues, camera };
}

function performGesture(camera: ChartCamera, center: Position, zoom = 12.5) {
  camera.handleGestureStart();
  camera.handleViewportChange({ center, zoom, bearingDeg: 0, bounds: [174, -37, 175, -36] });
}

test('the first fix jumps to the boat at boating zoom', async () => {
  const { camera } = await openCamera();
  expect(camera.move).toMatchObject({ target: { center: BOAT, zoom: 12.5 }, animation: 'none' });
});

test('the camera follows the boat', async () => {
  const { phone, camera } = await openCamera();
  phone.emitFix(REEF);
  expect(camera.center).toEqual(REEF);
});

test('GPS noise does not move the camera', async () => {
  const { phone, camera } = await openCamera();
  phone.emitFix(getDestination(BOAT, 90, 5));
  expect(camera.center).toEqual(BOAT);
});

test('a pan stops following', async () => {
  const { phone, camera } = await openCamera();
  performGesture(camera, REEF);
  phone.emitFix(BOAT);
  expect(camera.center).toEqual(REEF);
});

test('a pinch near the boat keeps following at the new zoom', async () => {
  const { phone, camera } = await openCamera();
  performGesture(camera, getDestination(BOAT, 0, 100), 14);
  phone.emitFix(REEF);
  expect(camera.move.target).toEqual({ center: REEF, zoom: 14 });
});

test('a pinch away from the boat stops following', async () => {
  const { camera } = await openCamera();
  performGesture(camera, REEF, 14);
  expect(camera.isFollowing).toBe(false);
});

test('zoom steps accumulate before the animation ends', async () => {
  const { camera } = await openCamera();
  camera.zoomBy(1);
  camera.zoomBy(1);
  expect(camera.move.target).toEqual({ center: BOAT, zoom: 14.5 });
});

test('course-up turns the chart with the course', async () => {
  const { phone, camera } = await openCamera();
  camera.toggleCourseUp();
  phone.emitFix({ speedKn: 12, courseDeg: 135 });
  expect(camera.move.bearingDeg).toBe(135);
});

test('a tap does not interrupt following', async () => {
  const { camera } = await openCamera();
  camera.revealPosition(REEF);
  expect(camera.center).toEqual(BOAT);
});

test('new padding fits the requested bounds again', async () => {
  const { camera } = await openCamera();
  camera.fitBounds([174, -37, 175, -36]);
  camera.setPadding(PANEL_PADDING);
  expect(camera.move).toMatchObject({
    target: { bounds: [174, -37, 175, -36] },
    padding: PANEL_PADDING,
  });
});

test('new padding does not undo a pan', async () => {
  const { camera } = await openCamera();
  performGesture(camera, REEF);
  const previousMove = camera.move;
  camera.setPadding(PANEL_PADDING);
  expect(camera.move).toBe(previousMove);
});

test('bounds around one point show its surroundings', async () => {
  const { camera } = await openCamera();
  camera.fitBounds([REEF.lon, REEF.lat, REEF.lon, REEF.lat]);
  expect(camera.move.target).toEqual({ center: REEF, zoom: 14 });
});

test('a launch without a fix restores the last view', async () => {
  const { keyValues, camera } = await openCamera();
  performGesture(camera, REEF, 11);
  const position = await PositionFeed.start(createPositionDevice().device);
  const reopenedCamera = await ChartCamera.open(keyValues, position);
  expect(reopenedCamera.move.target).toEqual({ center: REEF, zoom: 11 });
});

describe('an overview', () => {
  async function openOverview() {
    const { phone, camera } = await openCamera();
    camera.showOverview([BOAT.lon, BOAT.lat, REEF.lon, REEF.lat]);
    return { phone, camera };
  }

  test('stays while the boat swings at anchor', async () => {
    const { phone, camera } = await openOverview();
    phone.emitFix(getDestination(BOAT, 90, 60));
    expect(camera.isFollowing).toBe(false);
  });

  test('gives way to following once the boat is under way', async () => {
    const { phone, camera } = await openOverview();
    phone.emitFix(getDestination(BOAT, 90, 110));
    expect(camera).toMatchObject({ isFollowing: true, move: { target: { zoom: 12.5 } } });
  });

  test('does not resume following after a pan', async () => {
    const { phone, camera } = await openOverview();
    performGesture(camera, REEF);
    phone.emitFix(getDestination(BOAT, 90, 110));
    expect(camera.isFollowing).toBe(false);
  });
});
