export { NewSeasonScreen as default } from '../../../../src/components/seasons/NewSeasonScreen';
