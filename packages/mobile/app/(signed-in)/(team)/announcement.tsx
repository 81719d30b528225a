export { AnnouncementScreen as default } from '../../../src/components/notifications/AnnouncementScreen';
