import { useState } from 'react';
import { View } from 'react-native';
import {
  Banner,
  Button,
  Card,
  Chip,
  ConfirmDialog,
  FormDialog,
  FormText,
  Screen,
  SectionHeading,
  Text,
  useSchemaForm,
} from '@/components/ui';
import { apiKeyInput, type ApiKey } from '@/domain/schemas/organisation';
import { describeDate } from '@/domain/wording';
import { useApiKeyActions } from '@/hooks/admin/mutations';
import { useApiKeys } from '@/hooks/admin/queries';
import { AdminList } from './AdminList';

function KeyCard({ apiKey, onRevoke }: { apiKey: ApiKey; onRevoke: () => void }) {
  const { name, createdAt, revokedAt } = apiKey;
  return (
    <Card stripe={revokedAt ? 'neutral' : 'success'} className="flex-row flex-wrap items-center">
      <View className="shrink grow gap-1">
        <Text variant="strong">{name}</Text>
        <Text variant="small" color="muted">
          Created {describeDate(createdAt)}
        </Text>
      </View>
      {revokedAt ? (
        <Chip tone="neutral" label={`Revoked ${describeDate(revokedAt)}`} />
      ) : (
        <Button variant="danger" label="Revoke" aria-label={`Revoke ${name}`} onPress={onRevoke} />
      )}
    </Card>
  );
}

function NameDialog({
  onCreate,
  onClose,
}: {
  onCreate: (name: string) => Promise<void>;
  onClose: () => void;
}) {
  const form = useSchemaForm(apiKeyInput, { name: '' });
  return (
    <FormDialog
      form={form}
      title="New API key"
      submitLabel="Create key"
      onSubmit={({ name }) => onCreate(name)}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="name"
        label="Name"
        hint="The system that will use it."
        autoFocus
      />
    </FormDialog>
  );
}

function NewKey({ secret, onDone }: { secret: string; onDone: () => void }) {
  return (
    <Screen footer={<Button label="I have copied it" onPress={onDone} />}>
      <SectionHeading title="Copy the key now" />
      <Card>
        <Text selectable testID="api-key" variant="strong" className="web:select-all">
          {secret}
        </Text>
      </Card>
      <Banner
        tone="warning"
        message="It is shown only this once. Whoever holds it can schedule audits and read their results."
      />
    </Screen>
  );
}

export function ApiKeyList() {
  const { create, revoke } = useApiKeyActions();
  const [isNaming, setNaming] = useState(false);
  const [secret, setSecret] = useState<string>();
  const [revoking, setRevoking] = useState<ApiKey>();
  const keys = useApiKeys();

  if (secret !== undefined) return <NewKey secret={secret} onDone={() => setSecret(undefined)} />;
  return (
    <>
      <AdminList
        plural="API keys"
        icon="key-outline"
        query={keys}
        textsOf={(key) => [key.name]}
        cardOf={(key) => <KeyCard apiKey={key} onRevoke={() => setRevoking(key)} />}
        whenEmpty="A key lets another system manage units, checklists and schedules, and follow the results."
        add={{ label: 'New API key', onPress: () => setNaming(true) }}
      />
      {isNaming && (
        <NameDialog
          onCreate={async (name) => setSecret(await create(name))}
          onClose={() => setNaming(false)}
        />
      )}
      {revoking && (
        <ConfirmDialog
          danger
          title={`Revoke ${revoking.name}?`}
          message="The system that uses this key loses access at once. This cannot be undone."
          confirmLabel="Revoke key"
          onConfirm={() => revoke(revoking.id)}
          onClose={() => setRevoking(undefined)}
        />
      )}
    </>
  );
}
