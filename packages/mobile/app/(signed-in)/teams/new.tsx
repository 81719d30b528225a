export { NewTeamScreen as default } from '../../../src/components/teams/NewTeamScreen';
