export { AlbumScreen as default } from '../../../../src/components/media/AlbumScreen';
