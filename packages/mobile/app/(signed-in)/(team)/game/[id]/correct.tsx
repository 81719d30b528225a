export { CorrectionScreen as default } from '../../../../../src/components/live/correction/CorrectionScreen';
