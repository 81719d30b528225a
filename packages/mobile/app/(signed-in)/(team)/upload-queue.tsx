export { UploadQueueScreen as default } from '../../../src/components/media/UploadQueueScreen';
