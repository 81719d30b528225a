export { ReplayScreen as default } from '../../../../../src/components/streaming/ReplayScreen';
