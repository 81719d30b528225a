export { GamesScreen as default } from '../../../../src/components/games/GamesScreen';
