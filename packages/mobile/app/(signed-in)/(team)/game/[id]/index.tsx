export { GameScreen as default } from '../../../../../src/components/games/GameScreen';
