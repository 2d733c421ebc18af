import type { Settings } from '../../settings';
import { createDiskStorage } from './disk-storage';
import type { FileStorage } from './file-storage';
import { createS3Storage } from './s3-storage';

export function createStorage(settings: Settings): FileStorage {
  return 'S3_BUCKET' in settings ? createS3Storage(settings) : createDiskStorage(settings.STORAGE_DIR);
}
