import { answerRoutes } from './answers/routes';
import { apiKeyRoutes } from './api-keys/routes';
import { fieldworkRoutes } from './audits/fieldworkRoutes';
import { scheduleRoutes } from './audits/scheduleRoutes';
import { authRoutes } from './auth/routes';
import { dashboardRoutes } from './dashboard/routes';
import { evidenceRoutes } from './evidence/routes';
import type { Routes } from './http/api';
import { healthRoutes } from './http/health';
import { importRoutes } from './import/routes';
import { issueRoutes } from './issues/routes';
import { noticeRoutes } from './notices/routes';
import { organisationRoutes } from './organisation/routes';
import { pullRoutes } from './pull/routes';
import { reportRoutes } from './report/routes';
import { templateRoutes } from './templates/routes';
import { unitRoutes } from './units/routes';
import { userRoutes } from './users/routes';

export const areas: Routes[] = [
  healthRoutes,
  authRoutes,
  pullRoutes,
  scheduleRoutes,
  fieldworkRoutes,
  answerRoutes,
  evidenceRoutes,
  issueRoutes,
  noticeRoutes,
  organisationRoutes,
  userRoutes,
  unitRoutes,
  templateRoutes,
  importRoutes,
  reportRoutes,
  dashboardRoutes,
  apiKeyRoutes,
];
