export interface Orientation {
  /** Rejects when the system refuses the lock. It may also be ignored, as newer iPads do. */
  lockLandscape(): Promise<void>;
  /** Keeps a phone in portrait, and lets a tablet rotate. */
  applyDefault(): Promise<void>;
}
