import type { PropsWithChildren, ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import type { StoreApi } from 'zustand';
import type { PushBannerState } from './dev-push-service';
import { PushBanner } from './push-banner';

/** Renders the banner above the app. Call it before the root component is registered. */
export function mountPushBanner(store: StoreApi<PushBannerState>): void {
  function AppWithPushBanner({ children }: PropsWithChildren): ReactElement {
    return (
      <>
        {children}
        <PushBanner store={store} />
      </>
    );
  }

  AppRegistry.setWrapperComponentProvider(() => AppWithPushBanner);
}
