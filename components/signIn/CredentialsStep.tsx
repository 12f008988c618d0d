import { Button, Card, FailureBanner, FormText, submitterOf, Text, useSchemaForm } from '@/components/ui';
import { credentials } from '@/domain/schemas/auth';
import { useSessionActions } from '@/hooks/useSession';
import type { Door } from '@/services/session';

export function CredentialsStep({ door, onLeave }: { door: Door; onLeave: () => void }) {
  const { signIn } = useSessionActions();
  const form = useSchemaForm(credentials, { username: '', password: '' });
  const { errors, isSubmitting } = form.formState;
  const submit = submitterOf(form, (values) => signIn(door, values));

  return (
    <Card className="gap-4">
      <Text variant="heading" className="text-center">
        {door.entry.name}
      </Text>
      <FormText
        control={form.control}
        name="username"
        label="Username"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormText
        control={form.control}
        name="password"
        label="Password"
        password
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => isSubmitting || submit()}
      />
      <FailureBanner message={errors.root?.message} />
      <Button label="Sign in" busy={isSubmitting} onPress={submit} />
      <Button variant="quiet" label="Use another organisation" onPress={onLeave} />
    </Card>
  );
}
