import { useState } from 'react';
import { Button, Card, SectionHeading, Select, TextField } from '@/components/ui';
import { importFields, type ImportField, type ImportReading } from '@/domain/schemas/template';
import { importFieldLabels, questionTypeLabels, riskLabels } from '@/domain/wording';
import type { ChecklistImport } from '@/hooks/admin/useChecklistImport';

const valueLabels: Record<string, string> = {
  ...questionTypeLabels,
  ...riskLabels,
  true: 'Yes',
  false: 'No',
};

// No heading can equal this, since headings are trimmed. The empty string means no column.
const BY_USUAL_NAME = ' ';

function describeDefault(field: ImportField, reading?: ImportReading): string | undefined {
  const value = reading?.defaults[field];
  if (value === undefined) return undefined;
  return `${reading?.columns[field] ? 'Empty cells get' : 'Every question gets'}: ${valueLabels[value] ?? value}`;
}

function SheetChoice({ onChoose }: { onChoose: (sheet: string) => unknown }) {
  const [sheet, setSheet] = useState('');
  return (
    <Card>
      <TextField
        label="Sheet"
        hint="Needed only when several sheets hold questions."
        value={sheet}
        onChangeText={setSheet}
      />
      <Button variant="secondary" label="Read this sheet" onPress={() => onChoose(sheet.trim())} />
    </Card>
  );
}

/** Which column each field was read from, with a way to choose another. */
export function ColumnChoices({ checklist }: { checklist: ChecklistImport }) {
  const { file, headings, columns, preview } = checklist;
  const reading = preview?.reading;

  function optionsFor(field: ImportField) {
    return [
      ...(reading ? [] : [{ value: BY_USUAL_NAME, label: 'Find it by its usual name' }]),
      ...(field === 'text' ? [] : [{ value: '', label: 'None' }]),
      ...[...new Set(headings)].map((heading) => ({ value: heading, label: heading })),
    ];
  }

  return (
    <>
      {headings.length > 0 && (
        <>
          <SectionHeading title="Columns" />
          <Card className="gap-4">
            {importFields.map((field) => (
              <Select
                key={field}
                label={`${importFieldLabels[field]} column`}
                hint={describeDefault(field, reading)}
                options={optionsFor(field)}
                value={reading ? (reading.columns[field] ?? '') : (columns[field] ?? BY_USUAL_NAME)}
                onChange={(heading) =>
                  checklist.chooseColumn(field, heading === BY_USUAL_NAME ? undefined : heading)
                }
              />
            ))}
          </Card>
        </>
      )}
      {file && /\.xlsx$/i.test(file.name) && <SheetChoice key={file.name} onChoose={checklist.chooseSheet} />}
    </>
  );
}
