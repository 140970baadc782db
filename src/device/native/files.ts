import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { PermissionsAndroid, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { Device, LocalFile } from '../Device';

const CACHE_FOLDER = `${CachesDirectoryPath}/documents`;
const FILE_SCHEME = 'file://';
const ANDROID_10 = 29;

function toBase64(content: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });
}

async function saveToFilesApp(file: LocalFile): Promise<boolean> {
  try {
    await Share.open({ url: file.uri, saveToFiles: true });
    return true;
  } catch (error) {
    // Closing the Files picker rejects, whatever `failOnCancel` says.
    if ((error as { code?: string }).code === 'CANCELLED') {
      return false;
    }
    throw error;
  }
}

async function saveToDownloads(file: LocalFile): Promise<boolean> {
  if (Number(Platform.Version) < ANDROID_10) {
    const answer = await PermissionsAndroid.request(
      'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    if (answer !== 'granted') {
      return false;
    }
  }
  await BlobUtil.MediaCollection.copyToMediaStore(
    { name: file.name, parentFolder: '', mimeType: file.mimeType },
    'Download',
    file.uri.slice(FILE_SCHEME.length),
  );
  return true;
}

export const files: Device['files'] = {
  async cache(name, content) {
    // What is left is spelled the same in a path and in a URI.
    const plainName = name.replace(/[^\w.-]+/g, '-');
    const path = `${CACHE_FOLDER}/${plainName}`;
    await mkdir(CACHE_FOLDER);
    await writeFile(path, await toBase64(content), 'base64');
    return { uri: FILE_SCHEME + path, name: plainName, mimeType: content.type };
  },

  async clearCache() {
    if (await exists(CACHE_FOLDER)) {
      await unlink(CACHE_FOLDER);
    }
  },

  async share(file) {
    await Share.open({
      url: file.uri,
      type: file.mimeType,
      failOnCancel: false,
    });
  },

  save: Platform.OS === 'ios' ? saveToFilesApp : saveToDownloads,
};
