import type { Audit } from '@/domain/schemas/audit';
import type { Template } from '@/domain/schemas/template';
import type { Db } from '../db/tables';

const MAX_CACHED_CHARACTERS = 32 * 1024 * 1024;

export type TemplateVersion = Pick<Audit, 'templateId' | 'templateVersion'>;

export const versionKey = ({ templateId, templateVersion }: TemplateVersion): string =>
  `${templateId}/${templateVersion}`;

/** Parsed template versions, which never change. The least recently used leave first. */
export class TemplateCache {
  private readonly entries = new Map<string, { template: Template; characters: number }>();
  private characters = 0;

  /** The version must exist, and the caller must be allowed to see it. */
  async get(db: Db, wanted: TemplateVersion): Promise<Template> {
    const key = versionKey(wanted);
    const entry = this.entries.get(key) ?? (await load(db, wanted));
    if (!this.entries.delete(key)) this.characters += entry.characters;
    this.entries.set(key, entry);
    for (const [oldest, { characters }] of this.entries) {
      if (this.characters <= MAX_CACHED_CHARACTERS || oldest === key) break;
      this.entries.delete(oldest);
      this.characters -= characters;
    }
    return entry.template;
  }

  clear(): void {
    this.entries.clear();
    this.characters = 0;
  }
}

async function load(db: Db, { templateId, templateVersion }: TemplateVersion) {
  const { workflowSteps, sections, ...rest } = await db
    .selectFrom('templates')
    .select(['id', 'orgId', 'name', 'version', 'workflowSteps', 'sections'])
    .where('id', '=', templateId)
    .where('version', '=', templateVersion)
    .executeTakeFirstOrThrow();
  const template: Template = {
    ...rest,
    workflowSteps: JSON.parse(workflowSteps),
    sections: JSON.parse(sections),
  };
  return { template, characters: sections.length };
}
