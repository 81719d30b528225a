export { NotificationSettingsScreen as default } from '../../../../src/components/notifications/NotificationSettingsScreen';
