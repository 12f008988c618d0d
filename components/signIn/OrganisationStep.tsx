import { useState } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';
import { Button, Card, FailureBanner, FormText, submitterOf, useSchemaForm } from '@/components/ui';
import { Problem } from '@/domain/problems';
import { organisationLookup } from '@/domain/schemas/auth';
import { defaultServerAddress, useSessionActions } from '@/hooks/useSession';
import type { Door, Profile } from '@/services/session';

const lookupForm = organisationLookup.extend({ address: z.string() });
// A browser talks only to the server that served it.
const canChooseServer = Platform.OS !== 'web';

export function OrganisationStep({ last, onFound }: { last: Profile | null; onFound: (door: Door) => void }) {
  const { findOrganisation } = useSessionActions();
  const [isChoosingServer, setChoosingServer] = useState(false);
  const form = useSchemaForm(lookupForm, {
    code: last?.orgCode ?? '',
    address: last?.baseUrl ?? defaultServerAddress,
  });
  const { errors, isSubmitting } = form.formState;
  const submit = submitterOf(form, async ({ address, code }) => {
    const door = await findOrganisation(address, code);
    if (!door.entry.subscriptionActive) throw new Problem('subscription_inactive');
    onFound(door);
  });

  return (
    <Card className="gap-4">
      <FormText
        control={form.control}
        name="code"
        label="Organisation code"
        hint="Your administrator has it."
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => submit()}
      />
      {isChoosingServer && (
        <FormText
          control={form.control}
          name="address"
          label="Server address"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <FailureBanner message={errors.root?.message} />
      <Button label="Continue" busy={isSubmitting} onPress={submit} />
      {canChooseServer && !isChoosingServer && (
        <Button
          variant="quiet"
          icon="server-outline"
          label="Change server"
          onPress={() => setChoosingServer(true)}
        />
      )}
    </Card>
  );
}
