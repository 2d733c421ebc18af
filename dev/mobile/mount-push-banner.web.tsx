import { createRoot } from 'react-dom/client';
import type { StoreApi } from 'zustand';
import type { PushBannerState } from './dev-push-service';
import { PushBanner } from './push-banner';

/** Uses a second React root, because Expo's web entry ignores `AppRegistry.setWrapperComponentProvider`. */
export function mountPushBanner(store: StoreApi<PushBannerState>): void {
  const container = document.body.appendChild(document.createElement('div'));
  createRoot(container).render(<PushBanner store={store} />);
}
