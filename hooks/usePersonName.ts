import { usePeople } from './useLists';

export function usePersonName(): (userId: string | null) => string {
  const { data } = usePeople();
  return (userId) =>
    data ? (data.find((person) => person.id === userId)?.displayName ?? 'A colleague') : '';
}
