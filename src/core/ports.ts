/** What core needs from the outside world. The app passes real ones in; tests pass their own. */

export interface Clock {
  /** Wall-clock time. The user can set it, so it may jump either way. */
  nowMs(): number;
  /** Runs `task` once after `delayMs`, and returns a function that cancels it. */
  after(delayMs: number, task: () => void): () => void;
}

/** The part of AsyncStorage that we use. Any call may be slow or reject. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
}

export type Fetch = (url: string, init?: RequestInit) => Promise<Response>;

/** Uniform in [0, 1). */
export type Random = () => number;
