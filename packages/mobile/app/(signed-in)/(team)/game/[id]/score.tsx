export { ScoringScreen as default } from '../../../../../src/components/live/ScoringScreen';
