export { UploadScreen as default } from '../../../src/components/media/UploadScreen';
