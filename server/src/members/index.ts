export { contactHashOf } from './basics';
export {
  loadMember,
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
export { canSeeMember } from './visibility';
