import type { QueryClient } from '@tanstack/react-query';
import type { AxiosAdapter } from 'axios';
import type { GameVersion } from './api/gameVersion';
import type { ApiClient } from './api/types';
import type { Clock } from './clock';
import type { Device } from './device/types';
import type { RecordDatabase } from './storage/types';

/** What an entry point supplies. */
export interface Environment {
  transport: AxiosAdapter;
  device: Device;
}

/** The services that all accounts share. */
export interface Services extends Environment {
  client: ApiClient;
  clock: Clock;
  gameVersion: GameVersion;
  deviceRecords: RecordDatabase;
  /** Holds data that belongs to no account. */
  queryClient: QueryClient;
  openRecords(databaseName: string): RecordDatabase;
  reportWriteFailure(): void;
  subscribeToWriteFailures(listener: () => void): () => void;
}
