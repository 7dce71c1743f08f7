// Pinned to 1.4.5, which has no types: 1.6 crashes Node 20.
declare module "fs-native-extensions" {
  /** Takes an exclusive lock on an open file without waiting. Closing the file releases it. */
  export function tryLock(descriptor: number): boolean;
}
