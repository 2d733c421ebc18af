import type { Application } from '../schemas/application';

/** Newest first. */
export function sortApplications(applications: readonly Application[]): Application[] {
  return [...applications].sort(
    (first, second) => Date.parse(second.profileSnapshotAt) - Date.parse(first.profileSnapshotAt),
  );
}
