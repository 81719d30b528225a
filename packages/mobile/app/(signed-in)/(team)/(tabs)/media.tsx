export { MediaScreen as default } from '../../../../src/components/media/MediaScreen';
