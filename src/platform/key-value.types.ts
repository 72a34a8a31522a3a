export interface KeyValueStore {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
}

/** Other running copies of the app on the same storage, which only a browser has. */
export interface OtherTabs {
  /** Runs a task while no other tab runs one. */
  exclusively<Result>(task: () => Promise<Result>): Promise<Result>;
  onWrite(listener: (key: string) => void): void;
  anyOpen(): Promise<boolean>;
}
