export { MemberScreen as default } from '../../../../src/components/members/MemberScreen';
