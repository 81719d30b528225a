export { ScheduleImportScreen as default } from '../../../../src/components/imports/ScheduleImportScreen';
