import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchTeam, readStoredTeam, restrictPerson } from '../../services/members/team';
import { useConfirmedDeletion } from '../fields/useConfirmedDeletion';
import { useFields } from '../fields/useFields';
import { useSession } from '../useSession';

const NO_PEOPLE = [];

export function useOwnFields() {
  const { fields } = useFields();
  return useMemo(() => fields.filter(({ role }) => role === 'owner'), [fields]);
}

/** The people that `listTeam` last returned on this device, if it has. */
export function useStoredTeam() {
  const session = useSession();
  return useQuery({ queryKey: ['team', 'stored'], queryFn: () => readStoredTeam(session) }).data;
}

/** The `people` of `listTeam`; until it answers, or if it fails, those that it last returned. */
export function useTeam() {
  const session = useSession();
  // An accepted invitation or a departure changes a field, and so loads the team again.
  const memberCounts = useOwnFields().map(({ memberIds }) => memberIds.length);
  const storedPeople = useStoredTeam();
  const { data, error, refetch } = useQuery({
    queryKey: ['team', memberCounts.join()],
    queryFn: () => fetchTeam(session),
    placeholderData: keepPreviousData,
  });
  const people = data ?? storedPeople;
  return { people: people ?? NO_PEOPLE, isLoading: !people && !error, error, retry: refetch };
}

export function useTeamRefresh() {
  const queryClient = useQueryClient();
  return async () => {
    // Invalidation alone would join a first load that began before the change.
    await queryClient.cancelQueries({ queryKey: ['team'] });
    await queryClient.invalidateQueries({ queryKey: ['team'] });
  };
}

/** Returns a function that asks, then removes a `{ name, email }` from all of the user's fields. */
export function usePersonRemoval() {
  const session = useSession();
  const refreshTeam = useTeamRefresh();
  return useConfirmedDeletion('team.remove', ({ email }) =>
    restrictPerson(session, email).finally(() => void refreshTeam()),
  );
}
