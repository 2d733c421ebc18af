export async function deleteTemporaryFile(uri: string): Promise<void> {
  URL.revokeObjectURL(uri);
}

/** A browser's temporary files are blobs behind unguessable URLs, and they end with the tab. */
export async function deleteTemporaryFiles(): Promise<void> {}
