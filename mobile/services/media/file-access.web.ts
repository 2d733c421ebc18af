async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function readFileHead(uri: string, byteCount: number): Promise<Uint8Array> {
  const blob = await readBlob(uri);
  return new Uint8Array(await blob.slice(0, byteCount).arrayBuffer());
}

export async function getFileSize(uri: string): Promise<number> {
  return (await readBlob(uri)).size;
}

export function openUploadSource({ uri }: { uri: string }): Promise<Blob> {
  return readBlob(uri);
}
