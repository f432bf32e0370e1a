import type { Member } from '@textile/contract';
import type { ReactNode } from 'react';
import { InviteAgain, RelationshipControl } from '@/components/connections/RelationshipControl';
import { PersonRow } from '@/components/ui/PersonRow';
import { nicheAndCountry } from '@/utils/labels';

export function MemberRow({ member }: { member: Member }): ReactNode {
  return (
    <>
      <PersonRow person={member} detail={nicheAndCountry(member)} trailing={<RelationshipControl member={member} />} />
      <InviteAgain member={member} className="-mt-2 pb-3 pl-20 pr-4" />
    </>
  );
}
