export { StatsScreen as default } from '../../../../src/components/stats/StatsScreen';
