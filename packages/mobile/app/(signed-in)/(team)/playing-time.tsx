export { PlayingTimeScreen as default } from '../../../src/components/lineup/PlayingTimeScreen';
