export { EditPlayerScreen as default } from '../../../../../src/components/roster/EditPlayerScreen';
