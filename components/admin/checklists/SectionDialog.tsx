import { FormDialog, FormNumber, FormText, useSchemaForm } from '@/components/ui';
import { sectionInput } from '@/domain/schemas/template';
import { counted } from '@/domain/wording';
import { position, putSection, removeSection, type Sections } from './outline';
import { RemoveButton } from './RemoveButton';

const sectionForm = sectionInput.pick({ title: true }).extend({ position });

interface Props {
  sections: Sections;
  /** One past the last section adds a new one. */
  index: number;
  onChange: (sections: Sections, openSection?: number) => void;
  onClose: () => void;
}

export function SectionDialog({ sections, index, onChange, onClose }: Props) {
  const section = sections[index];
  const form = useSchemaForm(sectionForm, { title: section?.title ?? '', position: index + 1 });

  return (
    <FormDialog
      form={form}
      title={section ? 'Edit section' : 'New section'}
      submitLabel="Done"
      onSubmit={(values) => {
        const changed = putSection(sections, index, values.position - 1, values.title);
        onChange(changed, Math.min(values.position, changed.length) - 1);
      }}
      onClose={onClose}
    >
      <FormText control={form.control} name="title" label="Title" autoFocus={!section} />
      <FormNumber control={form.control} name="position" label="Position" />
      {section && (
        <RemoveButton
          label="Remove section"
          warning={`Remove it with its ${counted(section.questions.length, 'question')}?`}
          onRemove={() => {
            onChange(removeSection(sections, index));
            onClose();
          }}
        />
      )}
    </FormDialog>
  );
}
