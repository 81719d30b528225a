export { EditSeasonScreen as default } from '../../../../src/components/seasons/EditSeasonScreen';
