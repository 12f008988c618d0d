import { z } from 'zod';
import { riskGrade } from './common';

const unitGrade = z.object({
  score: z.number().nullable(),
  grade: z.string().nullable(),
  /** How many audits the grade averages: four, unless the unit has had fewer. */
  auditCount: z.number(),
  criticalFailures: z.number(),
});
export type UnitGrade = z.infer<typeof unitGrade>;

export const dashboard = z.object({
  generatedAt: z.string(),
  /** `YYYY-MM` in the organisation's time zone. */
  month: z.string(),
  completedThisMonth: z.number(),
  /** Issues that are neither complied nor closed. */
  openIssuesByRisk: z.record(riskGrade, z.number()),
  overdueIssues: z.number(),
  units: z.array(
    z.object({
      unitId: z.string(),
      name: z.string(),
      /** Over all of the unit's approved, scored audits. */
      averageScore: z.number().nullable(),
      scoredAudits: z.number(),
      unitGrade,
    }),
  ),
});
export type Dashboard = z.infer<typeof dashboard>;
