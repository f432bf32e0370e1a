import { type Opportunity, type OpportunityKind, opportunityKinds } from '@textile/contract';
import type { Option } from '@/components/ui/Chip';
import { t } from '@/i18n';
import { countryLabel } from '@/utils/labels';

export const kindOptions: Option<OpportunityKind>[] = opportunityKinds.map((value) => ({
  value,
  label: t(`opportunities.kinds.${value}`),
}));

export function placeOf({ location, country }: Opportunity): string {
  return location ? t('opportunities.place', { location, country: countryLabel(country) }) : countryLabel(country);
}
