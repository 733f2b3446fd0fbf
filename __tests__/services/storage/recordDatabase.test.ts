import { z } from 'zod';
import {
  createMemoryDevice,
  createPhoneState,
} from '../../../dev/shared/memoryDevice';
import { createRecordDatabase } from '../../../src/services/storage/recordDatabase';

const counterRecord = { key: 'counter', version: 1, schema: z.number() };

const increment = (count = 0) => count + 1;

const openRecords = (values = {}) => {
  const phone = { ...createPhoneState(), stores: { test: values } };
  const onWriteFailure = jest.fn();
  const records = createRecordDatabase(
    createMemoryDevice(phone).openDatabase('test'),
    onWriteFailure,
  );
  const failOperation = failingOperation => {
    phone.onStorageAccess = ({ operation }) => {
      if (operation === failingOperation) {
        throw new Error('Disk error');
      }
    };
  };
  return { records, values, onWriteFailure, failOperation };
};

test('concurrent updates all apply', async () => {
  const { records } = openRecords();

  await Promise.all(
    Array.from({ length: 20 }, () => records.update(counterRecord, increment)),
  );

  expect(await records.read(counterRecord)).toBe(20);
});

test.each([
  '{"version":1,"val',
  '{"version":1,"value":"text"}',
  '{"version":2,"value":5}',
])('the invalid record %s survives the next update', async text => {
  const { records, values } = openRecords({ counter: text });

  expect(await records.update(counterRecord, increment)).toBe(1);

  expect(Object.values(values)).toContain(text);
});

test('a failed read is not treated as a missing record', async () => {
  const { records, values, failOperation } = openRecords({
    counter: '{"version":1,"value":7}',
  });
  failOperation('read');

  await expect(records.update(counterRecord, increment)).rejects.toMatchObject({
    kind: 'storage',
  });

  expect(values).toEqual({ counter: '{"version":1,"value":7}' });
});

test('a failed write is reported', async () => {
  const { records, onWriteFailure, failOperation } = openRecords();
  failOperation('write');

  await records.writeCache(counterRecord, 1);

  expect(onWriteFailure).toHaveBeenCalledTimes(1);
});

test('a closed database rejects writes', async () => {
  const { records, values } = openRecords();
  await records.close();

  await expect(records.write(counterRecord, 1)).rejects.toMatchObject({
    kind: 'aborted',
  });

  expect(values).toEqual({});
});
