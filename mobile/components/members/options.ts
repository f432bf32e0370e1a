import { countryNames, nameKey, type Niche, niches } from '@textile/contract';
import type { PickerOption } from '@/components/ui/Picker';
import { countryLabel, nicheLabel } from '@/utils/labels';

export const nicheOptions: PickerOption<Niche>[] = niches.map((value) => ({ value, label: nicheLabel(value) }));

export const countryOptions: PickerOption<string>[] = [...countryNames]
  .map(([value, aliases]) => ({ value, label: countryLabel(value), aliases, key: nameKey(countryLabel(value)) }))
  .sort((a, b) => (a.key < b.key ? -1 : 1));
