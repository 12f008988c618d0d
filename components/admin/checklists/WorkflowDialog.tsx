import { z } from 'zod';
import { FormDialog, FormText, Text, useSchemaForm } from '@/components/ui';
import { SUBMIT_STEP, workflowSteps } from '@/domain/schemas/template';

const stepsIn = (lines: string) => [SUBMIT_STEP, ...lines.split('\n').filter((line) => line.trim() !== '')];

// One field holds all the steps, so whatever is wrong with any of them is shown there.
const workflowForm = z.object({
  lines: z.string().superRefine((lines, context) => {
    const [fault] = workflowSteps.safeParse(stepsIn(lines)).error?.issues ?? [];
    if (fault) context.addIssue(fault.message);
  }),
});

interface Props {
  steps: string[];
  onChange: (steps: string[]) => void;
  onClose: () => void;
}

export function WorkflowDialog({ steps, onChange, onClose }: Props) {
  const form = useSchemaForm(workflowForm, { lines: steps.slice(1).join('\n') });
  return (
    <FormDialog
      form={form}
      title="Workflow steps"
      submitLabel="Done"
      onSubmit={({ lines }) => onChange(workflowSteps.parse(stepsIn(lines)))}
      onClose={onClose}
    >
      <Text variant="small" color="muted">
        The auditors submit the audit. A lead then takes each of these steps in turn, and the last one
        approves it.
      </Text>
      <FormText
        control={form.control}
        name="lines"
        label="Steps after submitting"
        hint="One on each line."
        multiline
        autoCapitalize="none"
      />
    </FormDialog>
  );
}
