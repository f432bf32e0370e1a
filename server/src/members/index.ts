export { contactHashOf } from './basics';
export {
  loadMemberRows,
  loadMembers,
  loadPeople,
  type MemberRow,
  memberColumns,
  personColumns,
  type PersonRow,
  presentMember,
  presentMembers,
  presentPerson,
} from './present';
export { skillKeysOf } from './skills';
export { canSeeMember } from './visibility';
