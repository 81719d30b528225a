export { JoinTeamScreen as default } from '../../../src/components/teams/JoinTeamScreen';
