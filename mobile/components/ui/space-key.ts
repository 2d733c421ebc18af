/** Phones activate a focused control themselves. */
export function createSpaceKeyProps(_onActivate: () => void): object {
  return {};
}
