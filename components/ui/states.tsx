import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from './Banner';
import { Button } from './Button';
import { errorMessage } from './errorMessage';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const centred = 'grow items-center justify-center gap-2 px-6 py-12';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View className={centred}>
      <View className="mb-2 size-20 items-center justify-center rounded-full bg-neutral-soft">
        <Icon name={icon} size={40} />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="small" color="muted" className="max-w-sm text-center">
          {message}
        </Text>
      )}
      {action && <Button variant="secondary" className="mt-2" {...action} />}
    </View>
  );
}

export function Loading({ label = 'Loading…' }: { label?: string }) {
  return (
    <View role="status" className={centred}>
      <Spinner size="large" />
      <Text variant="small" color="muted">
        {label}
      </Text>
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry?: () => unknown;
}

export function ErrorState({ error, title = 'This could not be loaded', onRetry }: ErrorStateProps) {
  const action = onRetry && { label: 'Try again', onPress: onRetry };
  return (
    <EmptyState icon="alert-circle-outline" title={title} message={errorMessage(error)} action={action} />
  );
}

interface QueryStateProps<Data> {
  query: { data?: Data; error?: unknown; refetch?: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Data that is already held stays on screen when a later load fails. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Loading />;
}
