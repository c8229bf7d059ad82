import { Platform } from 'react-native';
import { createBackupDrive } from '../../adapters/backupDrive';

const mockPickDirectory = jest.fn();
const mockFile = { uri: 'file:///Backups/a.accalmie', write: jest.fn(), delete: jest.fn() };
const mockStorageModule = {
  createBookmark: async (uri: string) => `bookmark of ${uri}`,
  startAccess: async () => 'file:///Backups/',
  stopAccess: jest.fn(),
};

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo', () => ({ requireNativeModule: () => mockStorageModule }));
jest.mock('expo-file-system', () => ({
  Directory: class {
    static pickDirectoryAsync = () => mockPickDirectory();
    createFile = () => mockFile;
  },
}));

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
});

describe('pickDirectory', () => {
  it('returns a bookmark on iOS', async () => {
    mockPickDirectory.mockResolvedValue({ uri: 'file:///Backups/', name: 'Backups' });

    expect(await createBackupDrive().pickDirectory()).toEqual({
      reference: 'bookmark of file:///Backups/',
      name: 'Backups',
    });
  });

  it.each([
    ['primary:Documents/Santé', 'Santé'],
    ['1A2B-3C4D:Backups', 'Backups'],
    ['acc=1;doc=encoded=Zm9v', null],
  ])('on Android names the document id %s as %s', async (documentId, expectedName) => {
    Platform.OS = 'android';
    const uri = `content://provider/tree/${encodeURIComponent(documentId)}/`;
    mockPickDirectory.mockResolvedValue({ uri });

    expect(await createBackupDrive().pickDirectory()).toEqual({
      reference: uri,
      name: expectedName,
    });
  });

  it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'returns null for %s',
    async (code) => {
      mockPickDirectory.mockRejectedValue(Object.assign(new Error('cancelled'), { code }));

      expect(await createBackupDrive().pickDirectory()).toBeNull();
    },
  );

  it('rejects for any other error', async () => {
    mockPickDirectory.mockRejectedValue(new Error('no view controller'));

    await expect(createBackupDrive().pickDirectory()).rejects.toThrow('no view controller');
  });
});

describe('a failing writeFile', () => {
  beforeEach(async () => {
    mockFile.write.mockImplementation(() => {
      throw new Error('drive is full');
    });
    const directory = { reference: 'bookmark', name: 'Backups' };
    const write = createBackupDrive().writeFile(directory, 'a.accalmie', new Uint8Array(1));
    await expect(write).rejects.toThrow('drive is full');
  });

  it('deletes the partial file', () => {
    expect(mockFile.delete).toHaveBeenCalledTimes(1);
  });

  it('closes the security scope', () => {
    expect(mockStorageModule.stopAccess).toHaveBeenCalledWith('bookmark');
  });
});
