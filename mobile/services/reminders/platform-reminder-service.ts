import { Linking } from 'react-native';
import { createChannelPermission } from '../notifications/notification-permission';
import { CHANNEL_ID, openNotificationSchedule } from './notification-schedule';
import type { ReminderService } from './reminder-service';

export function createReminderService(): ReminderService {
  return {
    ...createChannelPermission(CHANNEL_ID),
    requiresPermission: true,
    openSettings: () => Linking.openSettings(),
    openSchedule: openNotificationSchedule,
  };
}
