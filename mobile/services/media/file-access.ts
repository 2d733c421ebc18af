import type { UploadSource } from '@berthbook/client/upload-form';
import { File, FileMode } from 'expo-file-system';

export async function readFileHead(uri: string, byteCount: number): Promise<Uint8Array> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    return await handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export function readFileBytes(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}

export function computeSha256(uri: string): Promise<string> {
  return new File(uri).digest('SHA-256');
}

export async function getFileSize(uri: string): Promise<number> {
  return new File(uri).size;
}

export async function openUploadSource({
  uri,
  contentType,
}: {
  uri: string;
  contentType: string;
}): Promise<UploadSource> {
  return { uri, name: 'upload', type: contentType };
}
