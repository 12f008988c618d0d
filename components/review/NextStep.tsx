import { useState } from 'react';
import { Button, FormDialog, FormText, Text, useSchemaForm } from '@/components/ui';
import { approvalHoldOf, type LooseEnds } from '@/domain/gates';
import { reason, stepInput, type Audit } from '@/domain/schemas/audit';
import { nextStepOf } from '@/domain/status';
import { useTakeStep } from '@/hooks/review/useReview';
import { useIsOffline } from '@/hooks/useSync';
import { LooseEndsNotice } from './LooseEndsNotice';
import { stepTitle } from './Workflow';

const heldStepInput = stepInput.extend({ overrideReason: reason });

interface Props {
  audit: Audit;
  ends: LooseEnds<unknown>;
}

function StepDialog({ audit, ends, step, onClose }: Props & { step: string; onClose: () => void }) {
  const steps = audit.workflowSteps;
  const isLast = step === steps.at(-1);
  const needsReason = isLast && approvalHoldOf(ends) !== null;
  const form = useSchemaForm(needsReason ? heldStepInput : stepInput, { step, note: '', overrideReason: '' });
  const takeStep = useTakeStep(audit.id);
  return (
    <FormDialog
      form={form}
      title={`Step ${steps.indexOf(step) + 1} of ${steps.length}: ${stepTitle(step)}`}
      submitLabel={isLast ? 'Approve audit' : 'Complete step'}
      onSubmit={takeStep}
      onClose={onClose}
    >
      {isLast && (
        <Text variant="small" color="muted">
          Approval cannot be undone. The score then counts towards the unit’s grade.
        </Text>
      )}
      {needsReason && (
        <>
          <LooseEndsNotice ends={ends} />
          <FormText
            control={form.control}
            name="overrideReason"
            label="Reason to approve anyway"
            hint="It is printed in the report."
            multiline
          />
        </>
      )}
      <FormText control={form.control} name="note" label="Note (optional)" multiline />
    </FormDialog>
  );
}

export function NextStep({ audit, ends }: Props) {
  const isOffline = useIsOffline();
  const next = nextStepOf(audit);
  // The dialog keeps its step, so a colleague's review cannot turn it into an approval.
  const [opened, setOpened] = useState<string>();
  return (
    <>
      {next !== undefined && (
        <Button
          label={isOffline ? 'The next step needs a connection' : `Next step: ${stepTitle(next)}`}
          className="grow"
          disabled={isOffline || opened !== undefined}
          onPress={() => setOpened(next)}
        />
      )}
      {opened !== undefined && (
        <StepDialog audit={audit} ends={ends} step={opened} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
