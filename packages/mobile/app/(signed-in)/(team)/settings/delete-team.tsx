export { DeleteTeamScreen as default } from '../../../../src/components/teams/DeleteTeamScreen';
