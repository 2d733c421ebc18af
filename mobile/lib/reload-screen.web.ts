/** React caches a failed lazy import, so only a page load downloads it again. */
export function reloadScreen(): void {
  window.location.reload();
}
