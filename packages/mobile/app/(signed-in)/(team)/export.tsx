export { ExportScreen as default } from '../../../src/components/imports/ExportScreen';
