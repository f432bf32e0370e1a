import { countryNames, type Member, type Niche } from '@textile/contract';
import { t } from '@/i18n';

export const nicheLabel = (niche: Niche): string => t(`members.niches.${niche}`);
export const countryLabel = (code: string): string => countryNames.get(code)?.[0] ?? code;

export function nicheAndCountry({ niche, country }: Pick<Member, 'niche' | 'country'>): string {
  return t('members.nicheAndCountry', { niche: nicheLabel(niche), country: countryLabel(country) });
}
