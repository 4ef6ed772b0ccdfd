import type { View } from 'react-native';
import type { HandCamera } from './hand';

/** The part of AsyncStorage that the app uses. */
export interface RecordStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

/** Paths are relative to the app's own folder, because iOS moves that folder at each update. */
export interface FileStore {
  /** Makes any missing folders, and replaces a file that is already there. */
  write: (path: string, bytes: Uint8Array) => Promise<void>;
  read: (path: string) => Promise<Uint8Array>;
  /** Removes a file or a whole folder. One that is not there is no error; '' is everything. */
  remove: (path: string) => Promise<void>;
  /** The names directly inside a folder; none when it is not there. */
  list: (folder: string) => Promise<string[]>;
  /** An address for showing or sharing the file now. Never store it. */
  uriOf: (path: string) => string;
}

export interface SecretStore {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

export interface NetworkState {
  /** Calls the listener soon after subscribing and on each change. Returns the way to stop. */
  watch: (listener: (isOnline: boolean) => void) => () => void;
}

export interface Sharing {
  shareFile: (uri: string, mimeType: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}

/** Everything the app needs from the device it runs on. The entry file hands it in. */
export interface Services {
  serverUrl: string;
  records: RecordStorage;
  files: FileStore;
  secrets: SecretStore;
  network: NetworkState;
  camera: HandCamera;
  sharing: Sharing;
  /** A JPEG of the view as it looks now. */
  captureView: (view: View) => Promise<Uint8Array>;
  openSystemSettings: () => Promise<void>;
  createId: () => string;
}
