import { palette } from '@/constants/palette';
import {
  auditStatusLabels,
  describeDate,
  describeScore,
  issueStatusLabels,
  riskLabels,
} from '@/domain/wording';
import { auditResultOf, describeChecklist, sectionResultsOf, type HeldAudit } from './result';

class Markup {
  constructor(readonly source: string) {}
}
type Part = string | Markup | Part[];

function sourceOf(part: Part): string {
  if (Array.isArray(part)) return part.map(sourceOf).join('');
  return part instanceof Markup
    ? part.source
    : part.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** Every string put into it stays text. */
const markup = (tags: TemplateStringsArray, ...parts: Part[]) =>
  new Markup(tags.map((tag, index) => tag + sourceOf(parts[index] ?? '')).join(''));

const table = (headings: string[], rows: Part[][]) => markup`<table>
  <thead><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr></thead>
  <tbody>${rows.map((row) => markup`<tr>${row.map((cell) => markup`<td dir="auto">${cell}</td>`)}</tr>`)}</tbody>
</table>`;

const style = new Markup(`
  @page { margin: 18mm }
  body { font: 11pt/1.4 system-ui, sans-serif; color: ${palette.ink} }
  h1 { margin: 0 }
  h2 { font-size: 13pt; margin-top: 1.5em; color: ${palette.primary.dark}; break-after: avoid }
  table { width: 100%; border-collapse: collapse }
  tr { break-inside: avoid }
  th, td { padding: 4pt 8pt 4pt 0; text-align: start; vertical-align: top; border-bottom: 1px solid ${palette.line} }
  td:first-child { white-space: pre-wrap; overflow-wrap: anywhere }
  th, small { font-size: 9pt; color: ${palette.muted} }
  .result { font-size: 15pt; font-weight: bold }
`);

/** The report's summary as a page to print, from what this device holds. */
export function printoutOf(view: HeldAudit, nameOf: (userId: string) => string): string {
  const { audit, issues } = view;
  const result = auditResultOf(view);
  const title = `${audit.status === 'approved' ? '' : 'DRAFT · '}Audit report`;
  const sections = sectionResultsOf(view).map((section) => [section.title, describeScore(section)]);
  const issueRows = issues.map((issue) => [
    markup`${issue.title}<br><small>${issue.description}</small>`,
    riskLabels[issue.riskGrade],
    issueStatusLabels[issue.status],
    issue.ownerId ? nameOf(issue.ownerId) : 'No owner',
    describeDate(issue.dueDate),
  ]);
  const overrides = audit.steps.map(({ overrideReason }) =>
    overrideReason ? markup`<p>Approved despite missing files or late work: ${overrideReason}</p>` : '',
  );

  return markup`<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>${title}</title><style>${style}</style></head>
<body>
  <p>${title}</p>
  <h1 dir="auto">${view.unit?.name ?? ''}</h1>
  <p>${describeChecklist(view)} · ${auditStatusLabels[audit.status]}</p>
  <p>Auditors: ${audit.assignments.map((member) => nameOf(member.userId)).join(', ')}</p>
  <p class="result">${result.isProvisional ? 'Provisional: ' : ''}${describeScore(result)}</p>
  ${overrides}
  <h2>Section scores</h2>
  ${table(['Section', 'Score'], sections)}
  <h2>Issues</h2>
  ${issues.length > 0 ? table(['Issue', 'Risk', 'Status', 'Owner', 'Due'], issueRows) : 'No issues were raised.'}
</body>
</html>`.source;
}
