import type { PasswordChange } from '@/domain/schemas/auth';
import { accountApi } from '@/store/accountApi';

export function useChangePassword() {
  const [change] = accountApi.useChangePasswordMutation();
  return (passwords: PasswordChange) => change(passwords).unwrap();
}

export function useConnectionCheck() {
  const { data, isFetching, refetch } = accountApi.useConnectionQuery();
  return { result: isFetching ? undefined : data, checkAgain: () => void refetch() };
}
