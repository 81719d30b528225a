export { PlayerScreen as default } from '../../../../../src/components/stats/PlayerScreen';
