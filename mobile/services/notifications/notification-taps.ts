import * as Notifications from 'expo-notifications';

/** Calls `onTap` once per tapped notification that `isMatch` accepts, including the one that launched the app. */
export function subscribeToTaps(
  isMatch: (request: Notifications.NotificationRequest) => boolean,
  onTap: (request: Notifications.NotificationRequest) => void,
  signal: AbortSignal,
): void {
  let lastDeliveryKey: string | null = null;

  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (!response || !isMatch(response.notification.request)) return;
    // The module would otherwise report this response again at the next sign-in.
    Notifications.clearLastNotificationResponse();
    // A launch tap can arrive both as the last response and as an event.
    const { request, date } = response.notification;
    const deliveryKey = `${request.identifier}@${date}`;
    if (deliveryKey === lastDeliveryKey) return;
    lastDeliveryKey = deliveryKey;
    onTap(request);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  signal.addEventListener('abort', () => subscription.remove());
  handleResponse(Notifications.getLastNotificationResponse());
}
