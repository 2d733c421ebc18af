/** The operations for which Node, browsers and Hermes have no common API. */
export interface BackendPlatform {
  generateId: () => string;
  readLocalFile: (uri: string) => Promise<Uint8Array<ArrayBuffer>>;
}
