import './platform-setup';
import '../global.css';
import type { Services } from '@/services/services';
import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';
import { use, useEffect, type ComponentProps, type ReactElement } from 'react';
import { AppRuntimeContext, createAppRuntime } from './app-runtime';

export function startApp(routes: ComponentProps<typeof ExpoRoot>['context'], services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  const runtimePromise = createAppRuntime(services);

  function App(): ReactElement {
    const runtime = use(runtimePromise);
    useEffect(() => void SplashScreen.hideAsync(), []);
    return (
      <AppRuntimeContext value={runtime}>
        <ExpoRoot context={routes} />
      </AppRuntimeContext>
    );
  }

  registerRootComponent(App);
}
