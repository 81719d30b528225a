export { EditMediaScreen as default } from '../../../../../src/components/media/EditMediaScreen';
