export function reloadScreen(remountScreen: () => Promise<void>): void {
  void remountScreen();
}
