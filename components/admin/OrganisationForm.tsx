import { router } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Banner, Card, FormScreen, QueryState } from '@/components/ui';
import type { Organisation, OrganisationPatch } from '@/domain/schemas/organisation';
import { useSaveOrganisation } from '@/hooks/admin/mutations';
import { useOrganisationSettings } from '@/hooks/admin/queries';

export const KEPT_BY_SCHEDULED_AUDITS = 'A change applies to audits scheduled from now on.';

interface Props {
  form: UseFormReturn<OrganisationPatch, unknown, OrganisationPatch>;
  explanation: string;
  children: ReactNode;
}

/** The frame of each form that changes one of the organisation's settings. */
export function OrganisationForm({ form, explanation, children }: Props) {
  const save = useSaveOrganisation();
  return (
    <FormScreen
      form={form}
      submitLabel="Save"
      onSubmit={async (patch) => {
        await save(patch);
        router.dismissTo('/admin');
      }}
    >
      <Banner message={explanation} />
      <Card className="gap-4">{children}</Card>
    </FormScreen>
  );
}

/** Draws a form once the present settings have come from the server. */
export function WithOrganisation({ Form }: { Form: ComponentType<Organisation> }) {
  return (
    <QueryState query={useOrganisationSettings()}>{(organisation) => <Form {...organisation} />}</QueryState>
  );
}
