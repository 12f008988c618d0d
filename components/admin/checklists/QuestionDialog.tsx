import { z } from 'zod';
import {
  FormDialog,
  FormNumber,
  FormSelect,
  FormText,
  FormToggle,
  optionsOf,
  useSchemaForm,
} from '@/components/ui';
import { questionInput } from '@/domain/schemas/template';
import { questionTypeLabels, riskLabels } from '@/domain/wording';
import { position, putQuestion, removeQuestion, type Sections, type Spot } from './outline';
import { RemoveButton } from './RemoveButton';

const questionForm = questionInput.extend({ section: z.string().transform(Number), position });
const blankQuestion = { ...questionInput.omit({ text: true }).parse({}), text: '' };

interface Props {
  sections: Sections;
  /** One past a section's last question adds a new one. */
  spot: Spot;
  onChange: (sections: Sections, openSection: number) => void;
  onClose: () => void;
}

export function QuestionDialog({ sections, spot, onChange, onClose }: Props) {
  const question = sections[spot.section]?.questions[spot.index];
  const form = useSchemaForm(questionForm, {
    ...(question ?? blankQuestion),
    section: String(spot.section),
    position: spot.index + 1,
  });
  const { control } = form;

  return (
    <FormDialog
      form={form}
      title={question ? 'Edit question' : 'New question'}
      submitLabel="Done"
      onSubmit={({ section, position: place, ...edited }) =>
        onChange(putQuestion(sections, spot, { section, index: place - 1 }, edited), section)
      }
      onClose={onClose}
    >
      <FormText control={control} name="text" label="Question" multiline autoFocus={!question} />
      <FormSelect control={control} name="type" label="Answer type" options={optionsOf(questionTypeLabels)} />
      <FormSelect control={control} name="riskGrade" label="Risk" options={optionsOf(riskLabels)} />
      <FormNumber
        control={control}
        name="weight"
        label="Weight"
        hint="Number and text answers are not scored."
      />
      <FormToggle control={control} name="mandatory" label="Mandatory" />
      <FormToggle control={control} name="evidenceRequired" label="Evidence required" />
      {question && (
        <>
          <FormSelect
            control={control}
            name="section"
            label="Section"
            options={sections.map(({ title }, index) => ({ value: String(index), label: title }))}
          />
          <FormNumber control={control} name="position" label="Position" />
          <RemoveButton
            label="Remove question"
            warning="Remove this question?"
            onRemove={() => {
              onChange(removeQuestion(sections, spot), spot.section);
              onClose();
            }}
          />
        </>
      )}
    </FormDialog>
  );
}
