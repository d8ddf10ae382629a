import { expect, test, vi } from 'vitest';
import { createPermissions } from '../../src/phone/permissions';

/** Every request is blocked, and every check says `denied`, as on Android after two refusals. */
function createAdapter(platform) {
  const library = {
    PERMISSIONS: { ANDROID: { ACCESS_FINE_LOCATION: 'fine' }, IOS: {} },
    check: vi.fn(async () => 'denied'),
    checkNotifications: async () => ({ status: 'denied' }),
    request: async () => 'blocked',
    requestMultiple: async () => ({ fine: 'blocked' }),
    requestNotifications: async () => ({ status: 'blocked' }),
  };
  return { library, permissions: createPermissions(library, platform) };
}

test.each(['location', 'camera', 'notifications'])(
  'on Android, %s is still blocked when it is checked after a blocked request',
  async (name) => {
    const { permissions } = createAdapter('android');
    await permissions.requestPermission(name);
    expect(await permissions.checkPermission(name)).toBe('blocked');
  },
);

test('on Android, a blocked request does not block another permission', async () => {
  const { permissions } = createAdapter('android');
  await permissions.requestPermission('camera');
  expect(await permissions.checkPermission('location')).toBe('denied');
});

test('on Android, a blocked permission can be granted in the system settings', async () => {
  const { library, permissions } = createAdapter('android');
  await permissions.requestPermission('location');
  library.check.mockResolvedValue('granted');
  expect(await permissions.checkPermission('location')).toBe('granted');
});

test('on iOS, a blocked permission can be reset to ask again', async () => {
  const { permissions } = createAdapter('ios');
  await permissions.requestPermission('location');
  expect(await permissions.checkPermission('location')).toBe('denied');
});
