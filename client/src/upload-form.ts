/** React Native's `FormData` streams a file from its URI; browsers take a `Blob`. */
export type UploadSource = Blob | { uri: string; name: string; type: string };

export function buildUploadForm(
  file: UploadSource,
  fields: Record<string, string | undefined> = {},
): FormData {
  const form = new FormData();
  // Fields go first so that the server has them before it streams the file.
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, value);
  }
  form.append('file', file as Blob);
  return form;
}
