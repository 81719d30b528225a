export { PitchLimitsScreen as default } from '../../../../src/components/pitching/PitchLimitsScreen';
