import type { OrganisationPatch } from '@/domain/schemas/organisation';
import { useSaver, useSynced } from '@/hooks/useSaver';
import { adminApi } from '@/store/adminApi';

export const useSaveUser = (id?: string) => useSaver(adminApi.useSaveUserMutation()[0], id);
export const useSaveUnit = (id?: string) => useSaver(adminApi.useSaveUnitMutation()[0], id);
export const useSaveChecklist = (id?: string) => useSaver(adminApi.useSaveChecklistMutation()[0], id);

export const useSaveOrganisation = () =>
  useSynced<OrganisationPatch, unknown>(adminApi.useSaveOrganisationMutation()[0]);

export function useApiKeyActions() {
  const [create] = adminApi.useCreateApiKeyMutation();
  const [revoke] = adminApi.useRevokeApiKeyMutation();
  return {
    /** Resolves with the key, of which the store keeps no copy. */
    async create(name: string) {
      const request = create(name);
      const { key } = await request.unwrap();
      request.reset();
      return key;
    },
    revoke: (id: string) => revoke(id).unwrap(),
  };
}
