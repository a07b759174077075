import type { AppSchema } from '@nozbe/watermelondb';
import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { Auth } from 'firebase/auth';
import type { Firestore as LiveFirestore } from 'firebase/firestore';
import type { Firestore } from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';
import type { ComponentType } from 'react';

import type { CaptureService, PhotoDirectory, PhotoDirectoryKind } from './capture';
import type { DocumentService } from './documents';
import type { LocationService } from './location';

export interface FirebaseClients {
  auth: Auth;
  /** Reads and transactions. The Lite client decodes a document in a quarter of the full client's time. */
  firestore: Firestore;
  /** Listeners, which the Lite client lacks. */
  liveFirestore: LiveFirestore;
  functions: Functions;
}

export interface DatabaseOptions {
  dbName: string;
  schema: AppSchema;
  migrations?: SchemaMigrations;
  /** The file can be rebuilt, so it is left out of backups and the system may delete it. */
  isCache?: boolean;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  isOnline(): boolean;
  /** Calls `listener` when `isOnline()` changes. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export interface DatePickerProps {
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect(date: string): void;
  onDismiss(): void;
}

/** What the session, sync and write code needs. None of it depends on React. */
export interface DataServices {
  firebase: FirebaseClients;
  createDatabaseAdapter(options: DatabaseOptions): DatabaseAdapter;
  openPhotoDirectory(userId: string, kind: PhotoDirectoryKind): PhotoDirectory;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  clock: { now(): Date };
  createId(): string;
}

/** Everything that the app reaches outside its own code. The entry point supplies it. */
export interface Services extends DataServices {
  /** Mounted while the user picks a date. */
  DatePicker: ComponentType<DatePickerProps>;
  documents: DocumentService;
  location: LocationService;
  capture: CaptureService;
  openAppSettings(): Promise<void>;
}
