import type { PhotoKey } from '@fishing-chart/core/api/media';

export interface PhotoRead extends PhotoKey {
  viewerId: string;
}

type AccessCheck = (read: PhotoRead) => Promise<boolean>;

/** Who may read a catch's photo. Every read asks, so a revocation takes effect at once. */
export class PhotoAccess {
  private readonly checks: AccessCheck[] = [];

  /** Also admits any viewer for whom `check` resolves true. */
  addCheck(check: AccessCheck): void {
    this.checks.push(check);
  }

  async canRead(read: PhotoRead): Promise<boolean> {
    if (read.viewerId === read.ownerId) return true;
    const results = await Promise.all(this.checks.map((check) => check(read)));
    return results.includes(true);
  }
}
