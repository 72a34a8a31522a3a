export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  /** The IANA zone, read afresh on each call. */
  zone(): string;
  /** Lets the interface draw and take input before long work goes on. */
  pause(): Promise<void>;
}
