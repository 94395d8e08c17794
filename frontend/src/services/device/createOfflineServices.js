import { createFileStore } from './createFileStore';
import { createNetworkService } from './createNetworkService';
import { createPhotoService } from './createPhotoService';

export function createOfflineServices() {
  return {
    network: createNetworkService(),
    fileStore: createFileStore(),
    photos: createPhotoService(),
  };
}
