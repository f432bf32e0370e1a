import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type Applicant, type Application, opportunitiesApi, type Opportunity } from '@textile/contract';
import { editLists } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { call } from '@/services/api/client';
import { confirm } from '@/stores/dialog';
import { showToast } from '@/stores/toast';
import { listingKeys, refreshListings, showListingChange } from './useListings';

interface Action {
  onPress(): unknown;
  busy: boolean;
}

export function useSaveToggle({ id, saved }: Opportunity): () => void {
  const client = useQueryClient();
  const { mutate } = useMutation({
    // Quick taps reach the server in order.
    scope: { id: `save:${id}` },
    mutationFn: (wanted: boolean) => call(wanted ? opportunitiesApi.save : opportunitiesApi.unsave, { params: { id } }),
    onMutate: (wanted) => showListingChange(client, id, { saved: wanted }),
    onError: (_, wanted) => showListingChange(client, id, { saved: !wanted }),
    onSuccess(_, wanted) {
      // A fetch that was under way may have brought the old state back.
      showListingChange(client, id, { saved: wanted });
      refreshListings(client, listingKeys.list('saved'));
    },
  });
  return () => mutate(!saved);
}

export function useClosing(id: string): Action {
  const client = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () => call(opportunitiesApi.close, { params: { id } }),
    onSuccess(closed) {
      showListingChange(client, id, closed);
      showToast(t('opportunities.closed'));
    },
    onSettled: () => refreshListings(client),
  });
  const question = {
    title: t('opportunities.closeTitle'),
    message: t('opportunities.closeHelp'),
    confirmLabel: t('opportunities.close'),
    destructive: true,
  };
  return { busy: isPending, onPress: async () => (await confirm(question)) && mutate() };
}

export function useWithdrawal({ id, opportunityId }: Application): Action {
  const client = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () => call(opportunitiesApi.withdraw, { params: { id } }),
    onSuccess: (application) => showListingChange(client, opportunityId, { application }),
    onError: () => refreshListings(client),
  });
  const question = {
    title: t('opportunities.withdrawTitle'),
    message: t('opportunities.withdrawHelp'),
    confirmLabel: t('opportunities.withdrawConfirm'),
    destructive: true,
  };
  return { busy: isPending, onPress: async () => (await confirm(question)) && mutate() };
}

export function useDecisions({ id, opportunityId, member }: Applicant): Record<'shortlist' | 'decline', Action> {
  const client = useQueryClient();
  const { mutate, isPending, variables } = useMutation({
    scope: { id: `decide:${id}` },
    mutationFn: (decision: 'shortlist' | 'decline') => call(opportunitiesApi[decision], { params: { id } }),
    onSuccess: ({ status }) =>
      editLists<Applicant>(client, listingKeys.applicants(opportunityId), (items) =>
        items.map((applicant) => (applicant.id === id ? { ...applicant, status } : applicant)),
      ),
    onError: () => refreshListings(client),
  });
  const question = {
    title: t('opportunities.declineTitle', { name: member.name }),
    message: t('opportunities.declineHelp'),
    confirmLabel: t('opportunities.decline'),
    destructive: true,
  };
  return {
    shortlist: { busy: isPending && variables === 'shortlist', onPress: () => mutate('shortlist') },
    decline: {
      busy: isPending && variables === 'decline',
      onPress: async () => (await confirm(question)) && mutate('decline'),
    },
  };
}
