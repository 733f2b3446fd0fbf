import { copyFile, unlink } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import { pickFile } from '../../../src/services/phone/pickFile';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  copyFile: jest.fn(),
  stat: async () => ({ size: 0 }),
  unlink: jest.fn(async () => undefined),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  releaseSecureAccess: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('reports the size without reading the file', async () => {
  pick.mockResolvedValue([{ uri: 'file:///backup.json', size: 2e8 }]);

  expect((await pickFile()).sizeBytes).toBe(2e8);
  expect(copyFile).not.toHaveBeenCalled();
});

test.each([
  ['file:///Mobile%20Documents/a.json', 'file:///Mobile Documents/a.json'],
  ['content://downloads/msf%3A12', 'content://downloads/msf%3A12'],
])('reads %s as %s', async (uri, expectedPath) => {
  pick.mockResolvedValue([{ uri, size: 2 }]);

  await (await pickFile()).readText();
  expect(copyFile).toHaveBeenCalledWith(expectedPath, '/caches/picked-file');
});

test('deletes a partial copy after a failure', async () => {
  pick.mockResolvedValue([{ uri: 'file:///backup.json', size: 2 }]);
  copyFile.mockImplementationOnce(async () => {
    unlink.mockClear();
    throw new Error('ENOSPC');
  });

  await expect((await pickFile()).readText()).rejects.toThrow('ENOSPC');
  expect(unlink).toHaveBeenCalledWith('/caches/picked-file');
});

test('resolves to null when the picker is dismissed', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickFile()).toBeNull();
});

test('rejects on any other picker error', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
