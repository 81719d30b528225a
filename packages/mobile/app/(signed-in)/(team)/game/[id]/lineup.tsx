export { LineupScreen as default } from '../../../../../src/components/lineup/LineupScreen';
