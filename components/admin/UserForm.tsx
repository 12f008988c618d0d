import { router } from 'expo-router';
import { Controller, useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  Card,
  FormScreen,
  FormSelect,
  FormText,
  FormToggle,
  MultiSelect,
  optionsOf,
  QueryState,
  useSchemaForm,
} from '@/components/ui';
import type { Role } from '@/domain/schemas/common';
import { password, userInput, type User } from '@/domain/schemas/organisation';
import { roleLabels } from '@/domain/wording';
import { useSaveUser } from '@/hooks/admin/mutations';
import { useUnits, useUser } from '@/hooks/admin/queries';

const duties: Record<Role, string> = {
  auditor: 'Runs the audits assigned to them.',
  lead: 'Also schedules and reviews audits, and closes issues.',
  auditee: 'Responds to the issues raised against their units.',
  admin: 'Does all that a lead does, and manages the organisation.',
};

// An empty password leaves the present one alone.
const userEdit = userInput.extend({ password: z.union([password, z.literal('')]) });

export function UserForm({ user }: { user?: User }) {
  const save = useSaveUser(user?.id);
  const units = useUnits();
  const form = useSchemaForm(user ? userEdit : userInput, {
    displayName: user?.displayName ?? '',
    username: user?.username ?? '',
    role: user?.role ?? 'auditor',
    unitIds: user?.unitIds ?? [],
    active: user?.active ?? true,
    password: '',
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });

  return (
    <FormScreen
      form={form}
      submitLabel="Save user"
      onSubmit={async (values) => {
        await save({ ...values, password: values.password || undefined });
        router.dismissTo('/admin/users');
      }}
    >
      <Card className="gap-4">
        <FormText
          control={control}
          name="displayName"
          label="Name"
          autoCapitalize="words"
          autoComplete="off"
        />
        <FormText
          control={control}
          name="username"
          label="Username"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
        />
        <FormText
          control={control}
          name="password"
          label={user ? 'New password' : 'Password'}
          hint={
            user
              ? 'Leave it empty to keep the present one. A new one signs them out.'
              : 'At least 8 characters.'
          }
          password
          autoComplete="new-password"
        />
        <FormSelect
          control={control}
          name="role"
          label="Role"
          options={optionsOf(roleLabels)}
          hint={duties[role]}
        />
        {user && (
          <FormToggle
            control={control}
            name="active"
            label="Active"
            detail="A deactivated user cannot sign in. Their work stays."
          />
        )}
      </Card>
      {role === 'auditee' && (
        <Card>
          <QueryState query={units}>
            {(all) => (
              <Controller
                control={control}
                name="unitIds"
                render={({ field }) => (
                  <MultiSelect
                    label="Units"
                    hint={
                      all.length === 0 ? 'There are no units yet. Add one, and then come back.' : undefined
                    }
                    options={all.map((unit) => ({ value: unit.id, label: unit.name }))}
                    value={field.value ?? []}
                    onChange={field.onChange}
                  />
                )}
              />
            )}
          </QueryState>
        </Card>
      )}
    </FormScreen>
  );
}

export function SavedUserForm({ id }: { id: string }) {
  return <QueryState query={useUser(id)}>{(user) => <UserForm user={user} />}</QueryState>;
}
