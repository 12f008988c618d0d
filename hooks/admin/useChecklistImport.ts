import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { limits } from '@/domain/limits';
import type { ProblemExtras } from '@/domain/problems';
import type { ImportField } from '@/domain/schemas/template';
import { pickFile, type PickedFile } from '@/services/device/pickFile';
import { adminApi, type ImportChoices } from '@/store/adminApi';

export type ImportFailure = ProblemExtras & { message: string };
type Source = ImportChoices & { file: PickedFile; id: string };

/** A file on its way to being a checklist. The server reads it again, as a dry run, after each choice. */
export function useChecklistImport() {
  const [source, setSource] = useState<Source>();
  const [headings, setHeadings] = useState<string[]>([]);
  const [pickFailure, setPickFailure] = useState<ImportFailure>();
  const [dryRun, attempt] = adminApi.useImportChecklistMutation();
  const [commit] = adminApi.useImportChecklistMutation();

  async function read(next: Source) {
    setSource(next);
    setPickFailure(undefined);
    const { id, ...request } = next;
    const { data, error } = await dryRun({ ...request, name: 'Preview', dryRun: true });
    const found = data?.reading.headings ?? (error as ImportFailure).headings;
    if (found) setHeadings(found);
  }
  const readWith = (change: Partial<ImportChoices>) => source && read({ ...source, ...change });

  return {
    file: source?.file,
    columns: source?.columns ?? {},
    headings,
    preview: attempt.isSuccess ? attempt.data : undefined,
    failure: pickFailure ?? (attempt.error as ImportFailure | undefined),

    async pickFile() {
      const file = await pickFile(limits.bodyBytes).catch((error: Error) => setPickFailure(error));
      if (!file) return undefined;
      setHeadings([]);
      // The same file, corrected, keeps the choices made for it.
      const choices = file.name === source?.file.name ? source : { columns: {} };
      void read({ ...choices, file, id: randomUUID() });
      return file;
    },
    chooseColumn: (field: ImportField, heading?: string) =>
      readWith({ columns: { ...source?.columns, [field]: heading } }),
    chooseSheet: (sheet: string) => readWith({ sheet: sheet || undefined, columns: {} }),
    readAgain: () => readWith({}),
    save: (name: string) => source && commit({ ...source, name }).unwrap(),
  };
}

export type ChecklistImport = ReturnType<typeof useChecklistImport>;
