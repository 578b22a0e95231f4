import type { Device } from '../modules/device/src/device';

export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Lifecycle {
  isForeground(): boolean;
  subscribe(onChange: () => void): () => void;
}

export interface Sharing {
  shareText(fileName: string, text: string): Promise<void>;
}

export interface RecordingFile {
  name: string;
  sizeBytes: number;
  modifiedAt: number | null;
}

/** Sensor recordings, in a folder that the system never clears. */
export interface RecordingFiles {
  /** Makes the file if it does not exist. */
  append(name: string, text: string): Promise<void>;
  list(): Promise<RecordingFile[]>;
  share(name: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** A folder that the user picked. */
export interface Folder {
  names(): Promise<string[]>;
  /** May leave a partial file if it fails. */
  copyIn(sourcePath: string, name: string): Promise<void>;
  /** Does nothing if there is no such file. */
  remove(name: string): Promise<void>;
}

/** Requests to a speed test server. Each resolves to the number of bytes in the answer. */
export interface SpeedTestTransport {
  serverLabel: string;
  ping(signal: AbortSignal): Promise<number>;
  download(mebibytes: number, signal: AbortSignal): Promise<number>;
  upload(payload: ArrayBuffer, signal: AbortSignal): Promise<number>;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

export interface BillingState {
  /** Localized by the store, including the currency symbol. */
  price: string;
  isPending: boolean;
}

/** The store that sells the Pro unlock. Each method rejects if the store is unreachable or returns an error. */
export interface Billing {
  restore(): Promise<{ pro: boolean }>;
  purchase(): Promise<PurchaseOutcome>;
  getState(): Promise<BillingState>;
}

/** Everything that the app takes from the outside. An entry point hands it in. */
export interface Services {
  device: Device;
  storage: Storage;
  lifecycle: Lifecycle;
  sharing: Sharing;
  recordings: RecordingFiles;
  /** Resolves to null if the user cancels. */
  pickFolder(): Promise<Folder | null>;
  /** Null in a build that was given no server. */
  speedTest: SpeedTestTransport | null;
  billing: Billing;
  /** Triggers one strong haptic pulse. */
  pulseVibrator(): Promise<void>;
}
