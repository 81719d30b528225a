export { MyPlayersScreen as default } from '../../../../src/components/members/MyPlayersScreen';
