import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { LooseEnds } from './gates';
import type { AuditStatus } from './schemas/audit';
import type { RiskGrade, Role } from './schemas/common';
import type { EvidenceKind } from './schemas/evidence';
import type { IssueStatus } from './schemas/issue';
import type { Place } from './schemas/location';
import type { ImportField, Question, QuestionType } from './schemas/template';

// The words that screens, notices and reports share.

export const auditStatusLabels: Record<AuditStatus, string> = {
  scheduled: 'Scheduled',
  accepted: 'Accepted',
  rejected: 'Called off',
  reschedule_requested: 'Reschedule requested',
  in_progress: 'In progress',
  partially_submitted: 'Partially submitted',
  submitted: 'Submitted',
  in_review: 'In review',
  approved: 'Approved',
};

export const issueStatusLabels: Record<IssueStatus, string> = {
  open: 'Open',
  responded: 'Responded',
  complied: 'Complied',
  closed: 'Closed',
  reopened: 'Reopened',
};

export const riskLabels: Record<RiskGrade, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  critical: 'Critical',
};

export const roleLabels: Record<Role, string> = {
  auditor: 'Auditor',
  lead: 'Audit lead',
  auditee: 'Auditee',
  admin: 'Admin',
};

export const questionTypeLabels: Record<QuestionType, string> = {
  yesno: 'Yes / No / NA',
  rating: 'Rating 1–5',
  number: 'Number',
  text: 'Text',
};

export const evidenceKindLabels: Record<EvidenceKind, string> = {
  photo: 'Photo',
  video: 'Video',
  audio: 'Audio',
};

export const importFieldLabels: Record<ImportField, string> = {
  section: 'Section',
  text: 'Question',
  type: 'Answer type',
  riskGrade: 'Risk',
  weight: 'Weight',
  mandatory: 'Mandatory',
  evidenceRequired: 'Evidence required',
};

export const counted = (count: number, singular: string, plural = `${singular}s`): string =>
  `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;

export const describeDate = (date: string): string => format(parseISO(date), 'd MMM yyyy');

export const describeDates = (startDate: string, endDate: string): string =>
  startDate === endDate ? describeDate(startDate) : `${describeDate(startDate)} – ${describeDate(endDate)}`;

export function describeValue(question: Pick<Question, 'type'>, value: string | null | undefined): string {
  if (value == null || value.trim() === '') return 'No answer';
  if (question.type === 'text') return value;
  if (value === 'na') return 'NA';
  if (question.type === 'yesno') return value === 'yes' ? 'Yes' : 'No';
  return question.type === 'rating' ? `${value} of 5` : value;
}

/** A grade never stands without its critical failures. */
export function describeScore(result: {
  score: number | null;
  grade: string | null;
  criticalFailures: number | null;
}): string {
  if (result.score === null) return 'Not scored';
  const failures = counted(result.criticalFailures ?? 0, 'critical failure');
  return `${result.score.toFixed(1)} · Grade ${result.grade} · ${failures}`;
}

export const describeReceipt = ({ filesExpected, awaitedFiles }: LooseEnds<unknown>): string =>
  `${(filesExpected - awaitedFiles.length).toLocaleString('en')} of ${counted(filesExpected, 'file')} received`;

export const describeDistance = (metres: number): string =>
  metres < 1000 ? `${Math.round(metres)} m` : `${(metres / 1000).toFixed(1)} km`;

export const describeCoordinates = (lat: number, lng: number): string =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

export function describePlace(place: Place): string {
  const site = { on: 'On site', off: 'Off site', unverified: 'Place unverified' }[place.site];
  return [
    site,
    place.distanceM !== null && `${describeDistance(place.distanceM)} from the unit`,
    place.accuracyM !== null && `±${describeDistance(place.accuracyM)}`,
    place.locationSource === 'cached' && 'cached fix',
    place.mocked && 'mocked location',
  ]
    .filter(Boolean)
    .join(' · ');
}
