import { useMemo } from 'react';
import { useLocalUnits } from '@/hooks/useLists';

export function useUnitName(): (unitId: string) => string {
  const { data } = useLocalUnits();
  return useMemo(() => {
    const names = new Map(data?.map((unit) => [unit.id, unit.name]));
    return (unitId) => names.get(unitId) ?? '';
  }, [data]);
}
