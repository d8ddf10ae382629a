import type { ComponentType, Ref } from 'react';

export interface Viewfinder {
  /** Resolves to an encoded image. */
  capturePhoto(): Promise<Uint8Array>;
}

export interface ViewfinderProps {
  ref: Ref<Viewfinder>;
  /** Orients the photo like the screen, because gravity cannot orient a phone that is held flat. */
  isHeldFlat: boolean;
  onReady: () => void;
  onError: (error: unknown) => void;
}

/** Images from here may carry an orientation tag and a position. */
export interface Camera {
  /** Shows the back camera's whole frame and fills its parent. Requires the camera permission. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Opens the system's photo picker, which needs no permission. Resolves null if canceled. */
  pickPhoto(): Promise<Uint8Array | null>;
}
