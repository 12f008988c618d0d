import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Person, Unit } from '@/domain/schemas/organisation';
import { useLocalUnits, usePeople } from './useLists';

// Every row of a list asks, so each look-up is built once for all of them.
const personNames = weakMapMemoize(
  (people: Person[]) => new Map(people.map((one) => [one.id, one.displayName])),
);
const unitNames = weakMapMemoize((units: Unit[]) => new Map(units.map((unit) => [unit.id, unit.name])));

export function usePersonName(): (userId: string | null) => string {
  const people = usePeople();
  return (userId) => (people ? (personNames(people).get(userId ?? '') ?? 'A colleague') : '');
}

export function useUnitName(): (unitId: string) => string {
  const units = useLocalUnits();
  return (unitId) => (units && unitNames(units).get(unitId)) ?? '';
}
