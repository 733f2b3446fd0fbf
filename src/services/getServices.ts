import { createStore } from 'zustand/vanilla';
import { createApiClient } from './api/client';
import { createGameVersion } from './api/gameVersion';
import { createQueryClient } from './api/queryClient';
import { createClock } from './clock';
import './configureZod';
import type { Device } from './device/types';
import { createRecordDatabase } from './storage/recordDatabase';
import type { Environment, Services } from './types';

const createServices = ({ transport, device }: Environment): Services => {
  const writeFailureCount = createStore<number>(() => 0);
  const reportWriteFailure = () =>
    writeFailureCount.setState(count => count + 1);
  const openRecords = (databaseName: string) =>
    createRecordDatabase(device.openDatabase(databaseName), reportWriteFailure);

  const deviceRecords = openRecords('device');
  const clock = createClock(deviceRecords);
  const client = createApiClient(transport, clock.setServerTime);

  return {
    transport,
    device,
    client,
    clock,
    gameVersion: createGameVersion(client, deviceRecords),
    deviceRecords,
    queryClient: createQueryClient(),
    openRecords,
    reportWriteFailure,
    subscribeToWriteFailures: writeFailureCount.subscribe,
  };
};

const servicesByDevice = new WeakMap<Device, Services>();

/** One instance per device, so that the screens and the background task share every lock. */
export const getServices = (environment: Environment): Services => {
  const services =
    servicesByDevice.get(environment.device) ?? createServices(environment);
  servicesByDevice.set(environment.device, services);
  return services;
};
