import { auditDetail } from '@/domain/schemas/audit';
import { template as templateSchema } from '@/domain/schemas/template';
import { packAnswers, readAudit, readTemplate, readWork, writeTemplates, writeWork } from '../db/serverCopy';
import type { SyncContext } from './context';

/** Opens an audit that the pull brings only as a summary, and keeps it for reading offline. */
export async function fetchAudit({ api, store }: SyncContext, auditId: string): Promise<void> {
  const detail = await api.call(auditDetail, { method: 'GET', path: `/audits/${auditId}` });
  const query = { version: detail.templateVersion };
  const template =
    (await store.use((sql) => readTemplate(sql, detail))) ??
    (await api.call(templateSchema, { method: 'GET', path: `/templates/${detail.templateId}`, query }));

  await store.write(async (sql) => {
    const summary = await readAudit(sql, auditId);
    // A pull may have removed the audit meanwhile, or taken it over.
    if (!summary || (await readWork(sql, auditId))?.freshness === 'live') return;
    if (summary.templateId !== template.id || summary.templateVersion !== template.version) return;
    await writeTemplates(sql, [template]);
    const answers = packAnswers(detail.answers, template);
    const freshness = summary.updatedAt > detail.updatedAt ? 'stale' : 'fetched';
    await writeWork(sql, [{ auditId, answers, evidence: JSON.stringify(detail.evidence), freshness }]);
  });
}
