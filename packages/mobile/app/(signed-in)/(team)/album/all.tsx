export { AllMediaScreen as default } from '../../../../src/components/media/AllMediaScreen';
