export { TeamPickerScreen as default } from '../../../src/components/teams/TeamPickerScreen';
