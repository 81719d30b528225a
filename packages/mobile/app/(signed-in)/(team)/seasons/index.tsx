export { SeasonsScreen as default } from '../../../../src/components/seasons/SeasonsScreen';
