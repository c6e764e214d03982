import * as DocumentPicker from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { nativeMediaPicker } from './native-media-picker';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  File: class {
    size = 4096;
  },
}));

const CANCELLED_RESULT = { canceled: true, assets: null };
const COMPRESSED_PHOTO = {
  uri: 'file:///cache/compressed.jpg',
  fileName: 'photo.jpg',
  mime: 'image/jpeg',
  sizeBytes: 4096,
};

function buildResult(...assets) {
  return { canceled: false, assets };
}

let image;
let context;

beforeEach(() => {
  jest.clearAllMocks();
  image = { saveAsync: jest.fn(async () => ({ uri: COMPRESSED_PHOTO.uri })), release: jest.fn() };
  context = { renderAsync: jest.fn(async () => image), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchCameraAsync.mockResolvedValue(buildResult({ uri: 'file:///cache/raw.heic', width: 0 }));
});

describe('camera', () => {
  test.each([true, false])('reports a permission whose granted is %s', async (granted) => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });
    expect(await nativeMediaPicker.requestCameraPermission()).toBe(granted);
  });

  test('returns the compressed file instead of the original', async () => {
    expect(await nativeMediaPicker.takePhoto()).toEqual([COMPRESSED_PHOTO]);
  });

  test('limits both edges to 1600 px, also when the width is unknown', async () => {
    await nativeMediaPicker.takePhoto();
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///cache/raw.heic', {
      maxWidth: 1600,
      maxHeight: 1600,
    });
  });

  test('re-encodes the photo as JPEG', async () => {
    await nativeMediaPicker.takePhoto();
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  test('releases the decoded image when saving fails', async () => {
    image.saveAsync.mockRejectedValue(new Error('No space left'));
    await expect(nativeMediaPicker.takePhoto()).rejects.toThrow('No space left');
    expect(image.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
  });

  test('returns no photo when it is cancelled', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue(CANCELLED_RESULT);
    expect(await nativeMediaPicker.takePhoto()).toEqual([]);
  });
});

describe('gallery', () => {
  beforeEach(() => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(
      buildResult({ uri: 'file:///1.jpg' }, { uri: 'file:///2.jpg' }),
    );
  });

  test('allows a selection of maxCount photos', async () => {
    await nativeMediaPicker.pickPhotos(7);
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: 7,
    });
  });

  test('releases each photo before it decodes the next', async () => {
    await nativeMediaPicker.pickPhotos(2);
    expect(image.release.mock.invocationCallOrder[0]).toBeLessThan(
      ImageManipulator.manipulate.mock.invocationCallOrder[1],
    );
  });
});

describe('recovery', () => {
  test('compresses the photo of a pending result', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(buildResult({ uri: 'file:///cache/raw.jpg' }));
    expect(await nativeMediaPicker.recoverPhotos()).toEqual([COMPRESSED_PHOTO]);
  });

  test.each([null, CANCELLED_RESULT, { code: 'E_FAILED', message: 'Failed' }])(
    'returns no photo for the pending result %j',
    async (result) => {
      ImagePicker.getPendingResultAsync.mockResolvedValue(result);
      expect(await nativeMediaPicker.recoverPhotos()).toEqual([]);
    },
  );
});

describe('documents', () => {
  const ASSET = { uri: 'file:///cache/copy', name: 'invoice.pdf' };

  test('asks for a copy, because a content URI expires', async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue(buildResult(ASSET));
    await nativeMediaPicker.pickDocument(['text/csv']);
    expect(DocumentPicker.getDocumentAsync).toHaveBeenCalledWith({
      type: ['text/csv'],
      copyToCacheDirectory: true,
    });
  });

  test("keeps the provider's name and type", async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue(buildResult({ ...ASSET, mimeType: 'application/pdf' }));
    expect(await nativeMediaPicker.pickDocument()).toMatchObject({
      fileName: 'invoice.pdf',
      mime: 'application/pdf',
    });
  });

  test('supplies the size and type that the provider omits', async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue(buildResult(ASSET));
    expect(await nativeMediaPicker.pickDocument()).toMatchObject({
      sizeBytes: 4096,
      mime: 'application/octet-stream',
    });
  });

  test('returns null when it is cancelled', async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);
    expect(await nativeMediaPicker.pickDocument()).toBeNull();
  });
});
