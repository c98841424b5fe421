import type { AxiosInstance } from 'axios';

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStorage extends SecureStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly [string, string | null][]>;
}

export interface DownloadOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

/**
 * Files that the system never purges. Every `path` is relative to the document directory, whose
 * absolute path changes when iOS updates the app. Writes create missing directories and replace
 * the file in one step.
 */
export interface FileStore {
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  exists(path: string): Promise<boolean>;
  /** Returns the names of the files and directories directly inside; none if `path` is missing. */
  list(path: string): Promise<string[]>;
  /** Removes a file or a whole directory. A missing `path` is not an error. */
  remove(path: string): Promise<void>;
  /** Moves a temporary file, such as a new photo, into the store. */
  importFile(sourceUri: string, path: string): Promise<void>;
  copy(sourcePath: string, path: string): Promise<void>;
  download(url: string, path: string, options: DownloadOptions): Promise<void>;
  /** Returns a URI for image views and viewers. It must not be stored. */
  getUri(path: string): Promise<string>;
  /** Returns the value to append to a FormData in order to upload the file. */
  getUploadPart(path: string, mimeType: string): Promise<Blob>;
}

export interface NetworkState {
  hasNetwork: boolean;
  /** True on Wi-Fi, where large downloads cost nothing. */
  isUnmetered: boolean;
}

export interface Network {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (state: NetworkState) => void): () => void;
}

export interface Device {
  appVersion: string;
  languageCode: string | null;
  createUuid(): string;
  /** Calls `listener` whenever the app returns to the foreground. Returns the unsubscribe function. */
  subscribeToForeground(listener: () => void): () => void;
  hideSplashScreen(): void;
}

export interface Haptics {
  playImpact(): void;
  playSuccess(): void;
}

export interface Linking {
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface Clipboard {
  setText(text: string): Promise<void>;
}

export interface RealtimeListeners {
  getAccessToken(): string;
  onConnect(): void;
  /** The connection was lost or could not be made. The transport retries with backoff. */
  onDrop(): void;
  /** The server refused or ended the connection. The transport does not retry. */
  onRefusal(): void;
  onEvent(name: string, payload: unknown): void;
}

export interface RealtimeConnection {
  isConnected(): boolean;
  connect(): void;
  disconnect(): void;
  /** Rejects when no acknowledgement arrives within `timeoutMs`. */
  emitWithAck(name: string, payload: unknown, timeoutMs: number): Promise<unknown>;
}

export type RealtimeTransport = (listeners: RealtimeListeners) => RealtimeConnection;

export interface CoreAdapters {
  secureStore: SecureStore;
  storage: KeyValueStorage;
  files: FileStore;
  network: Network;
  device: Device;
  haptics: Haptics;
  linking: Linking;
  clipboard: Clipboard;
  /** An axios instance whose `baseURL` is the server's address. */
  http: AxiosInstance;
  realtimeTransport: RealtimeTransport;
}

/** The adapters that a session and its sync use. None of them draws anything. */
export type SessionAdapters = Omit<CoreAdapters, 'haptics' | 'linking' | 'clipboard'>;
