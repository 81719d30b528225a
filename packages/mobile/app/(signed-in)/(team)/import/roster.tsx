export { RosterImportScreen as default } from '../../../../src/components/imports/RosterImportScreen';
