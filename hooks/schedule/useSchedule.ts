import { skipToken } from '@reduxjs/toolkit/query';
import type { Audit } from '@/domain/schemas/audit';
import type { Unit, User } from '@/domain/schemas/organisation';
import type { TemplateSummary } from '@/domain/schemas/template';
import { useSaver } from '@/hooks/useSaver';
import { scheduleApi } from '@/store/scheduleApi';
import { useChecklist, useChecklists, useUnits, useUsers } from '../admin/queries';

export interface ScheduleDraft {
  units: Unit[];
  checklists: TemplateSummary[];
  users: User[];
  /** Absent for a new schedule. */
  audit?: Audit;
}

/** All that the editor starts from, as one query. */
export function useScheduleDraft(auditId?: string) {
  const [units, checklists, users] = [useUnits(), useChecklists(), useUsers()];
  const audit = scheduleApi.useScheduleQuery(auditId ?? skipToken);
  const failed = [units, checklists, users, audit].filter((query) => query.error);
  const data: ScheduleDraft | undefined =
    units.data && checklists.data && users.data && (audit.data || auditId === undefined)
      ? { units: units.data, checklists: checklists.data, users: users.data, audit: audit.data }
      : undefined;
  return {
    data,
    error: failed[0]?.error,
    refetch: () => Promise.all(failed.map((query) => query.refetch())),
  };
}

/** An audit keeps the version it was scheduled with; any other checklist comes at its latest. */
export const useScheduledChecklist = (templateId: string, audit?: Audit) =>
  useChecklist(templateId, templateId === audit?.templateId ? audit.templateVersion : undefined);

export const useSaveSchedule = (auditId?: string) =>
  useSaver(scheduleApi.useSaveScheduleMutation()[0], auditId);
