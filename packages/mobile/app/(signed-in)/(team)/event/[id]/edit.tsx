export { EditEventScreen as default } from '../../../../../src/components/schedule/EditEventScreen';
