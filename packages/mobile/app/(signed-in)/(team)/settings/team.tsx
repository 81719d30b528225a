export { TeamSettingsScreen as default } from '../../../../src/components/teams/TeamSettingsScreen';
