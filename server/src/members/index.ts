export { contactHashOf } from './basics';
export {
  loadMember,
  loadMembers,
  loadPeople,
  type MemberRow,
  memberColumns,
  personColumns,
  presentMember,
  presentMembers,
  presentPerson,
} from './present';
export { canSeeMember } from './visibility';
