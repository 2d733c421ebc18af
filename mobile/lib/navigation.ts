import { router, type Href } from 'expo-router';

export function navigateBack(fallbackHref: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

/** Removes the current screen instead of covering it, so that an unsaved form can prevent the navigation. */
export function navigateToArea(href: Href): void {
  if (href === '/') router.dismissTo(href);
  else router.replace(href);
}
