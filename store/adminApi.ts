import {
  apiKey,
  createdApiKey,
  organisation,
  unit,
  user,
  type ApiKey,
  type CreatedApiKey,
  type Organisation,
  type OrganisationPatch,
  type Unit,
  type UnitInput,
  type User,
  type UserPatch,
} from '@/domain/schemas/organisation';
import {
  importedTemplate,
  template,
  templateSummary,
  type ImportedTemplate,
  type ImportField,
  type Template,
  type TemplateInput,
  type TemplateSummary,
} from '@/domain/schemas/template';
import { noContent } from '@/services/api/reply';
import type { PickedFile } from '@/services/device/pickFile';
import { saveRequest, type Saving } from './saving';
import { serverApi } from './serverApi';

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
// Up to 10 MB travels, and a long checklist comes back.
const CHECKLIST_TIMEOUT_MS = 120_000;

export interface ImportChoices {
  /** The heading chosen for a field; empty for none. A field that is left out is found by its usual name. */
  columns: Partial<Record<ImportField, string>>;
  sheet?: string;
}
type ImportRequest = ImportChoices & { file: PickedFile; name: string; id?: string; dryRun?: true };

export const adminLists = ['users', 'units', 'checklists', 'apiKeys'] as const;

export const adminApi = serverApi.enhanceEndpoints({ addTagTypes: adminLists }).injectEndpoints({
  endpoints: (build) => ({
    users: build.query<User[], void>({
      query: () => ({ schema: user.array(), method: 'GET', path: '/users' }),
      providesTags: ['users'],
    }),
    saveUser: build.mutation<User, Saving<UserPatch>>({
      query: (saving) => ({ schema: user, ...saveRequest('/users', saving) }),
      invalidatesTags: ['users'],
    }),

    units: build.query<Unit[], void>({
      query: () => ({ schema: unit.array(), method: 'GET', path: '/units' }),
      providesTags: ['units'],
    }),
    saveUnit: build.mutation<Unit, Saving<UnitInput>>({
      query: (saving) => ({ schema: unit, ...saveRequest('/units', saving) }),
      invalidatesTags: ['units'],
    }),

    checklists: build.query<TemplateSummary[], void>({
      query: () => ({ schema: templateSummary.array(), method: 'GET', path: '/templates' }),
      providesTags: ['checklists'],
    }),
    checklist: build.query<Template, { id: string; version?: number }>({
      query: ({ id, version }) => ({
        schema: template,
        method: 'GET',
        path: `/templates/${encodeURIComponent(id)}`,
        query: { version },
      }),
      // A form starts from this, so it must never be an earlier visit's copy.
      keepUnusedDataFor: 0,
    }),
    saveChecklist: build.mutation<Template, Saving<TemplateInput>>({
      query: (saving) => ({
        schema: template,
        timeoutMs: CHECKLIST_TIMEOUT_MS,
        ...saveRequest('/templates', saving, 'PUT'),
      }),
      invalidatesTags: ['checklists'],
    }),
    importChecklist: build.mutation<ImportedTemplate, ImportRequest>({
      query: ({ file, columns, ...query }) => ({
        schema: importedTemplate,
        method: 'POST',
        path: '/templates/import',
        query: { ...query, ...columns },
        file: { bytes: file.bytes, contentType: /\.xlsx$/i.test(file.name) ? XLSX_TYPE : 'text/csv' },
        timeoutMs: CHECKLIST_TIMEOUT_MS,
      }),
      invalidatesTags: (_result, _error, { dryRun }) => (dryRun ? [] : ['checklists']),
    }),

    organisation: build.query<Organisation, void>({
      query: () => ({ schema: organisation, method: 'GET', path: '/organisation' }),
      keepUnusedDataFor: 0,
    }),
    saveOrganisation: build.mutation<Organisation, OrganisationPatch>({
      query: (json) => ({ schema: organisation, method: 'PATCH', path: '/organisation', json }),
    }),

    apiKeys: build.query<ApiKey[], void>({
      query: () => ({ schema: apiKey.array(), method: 'GET', path: '/api-keys' }),
      providesTags: ['apiKeys'],
    }),
    createApiKey: build.mutation<CreatedApiKey, string>({
      query: (name) => ({ schema: createdApiKey, method: 'POST', path: '/api-keys', json: { name } }),
      invalidatesTags: ['apiKeys'],
    }),
    revokeApiKey: build.mutation<null, string>({
      query: (id) => ({ schema: noContent, method: 'DELETE', path: `/api-keys/${id}` }),
      invalidatesTags: ['apiKeys'],
    }),
  }),
});
