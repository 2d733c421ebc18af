async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function readFileHead(uri: string, byteCount: number): Promise<Uint8Array> {
  const blob = await readBlob(uri);
  return new Uint8Array(await blob.slice(0, byteCount).arrayBuffer());
}

export async function readFileBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await readBlob(uri)).arrayBuffer());
}

export async function computeSha256(uri: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', await readFileBytes(uri));
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export async function getFileSize(uri: string): Promise<number> {
  return (await readBlob(uri)).size;
}

export function openUploadSource({ uri }: { uri: string }): Promise<Blob> {
  return readBlob(uri);
}
