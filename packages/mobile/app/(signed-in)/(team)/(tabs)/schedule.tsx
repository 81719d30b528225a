export { ScheduleScreen as default } from '../../../../src/components/schedule/ScheduleScreen';
