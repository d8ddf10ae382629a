export type PermissionName = 'location' | 'notifications' | 'camera';

/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** False when the user granted approximate location only. Requires location permission. */
  isLocationPrecise(): Promise<boolean>;
  openSettings(): Promise<void>;
}
