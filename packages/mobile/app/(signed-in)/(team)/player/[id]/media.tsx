export { PlayerMediaScreen as default } from '../../../../../src/components/media/PlayerMediaScreen';
