export { TeamRulesScreen as default } from '../../../../src/components/rules/TeamRulesScreen';
