import { readFile } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import { pickFile } from '../../../src/services/phone/pickFile';

jest.mock('@dr.pogodin/react-native-fs', () => ({ readFile: jest.fn() }));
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
  expect(readFile).not.toHaveBeenCalled();
});

test.each([
  ['file:///Mobile%20Documents/a.json', 'file:///Mobile Documents/a.json'],
  ['content://downloads/msf%3A12', 'content://downloads/msf%3A12'],
])('reads %s as %s', async (uri, expectedPath) => {
  pick.mockResolvedValue([{ uri, size: 2 }]);

  await (await pickFile()).readText();
  expect(readFile).toHaveBeenCalledWith(expectedPath, 'utf8');
});

test('resolves to null when the picker is dismissed', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickFile()).toBeNull();
});

test('rejects on any other picker error', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
