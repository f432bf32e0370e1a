import type { MenuItem } from '@/components/ui/MenuRow';
import type { Counterpart, RelationshipActions } from '@/hooks/connections/useRelationshipActions';
import { t } from '@/i18n';

/** A menu's Remove, where the two are connected, and its Block. */
export function partingItems(
  actions: RelationshipActions,
  member: Counterpart,
  onBlocked?: () => void,
): (MenuItem | false)[] {
  return [
    member.relationship.state === 'connected' && {
      icon: 'person-remove-outline',
      label: t('connections.remove'),
      destructive: true,
      onPress: () => actions.remove(member),
    },
    {
      icon: 'ban-outline',
      label: t('connections.block'),
      destructive: true,
      onPress: async () => (await actions.block(member)) && onBlocked?.(),
    },
  ];
}
