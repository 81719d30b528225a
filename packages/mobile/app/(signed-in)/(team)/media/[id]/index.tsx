export { MediaViewerScreen as default } from '../../../../../src/components/media/MediaViewerScreen';
