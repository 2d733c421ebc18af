import type { Href } from 'expo-router';

/** Opens the camera for a new document of `type`. */
export function buildScanHref(type: string): Href {
  return `/documents/new?type=${encodeURIComponent(type)}`;
}

export function buildRenewalHref(documentId: string): Href {
  return `/documents/new?renews=${documentId}`;
}
