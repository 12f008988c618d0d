import { canAudit } from '@/domain/access';
import { useAppSelector } from '@/hooks/useStore';

/** The first screen that this user can reach. */
export const useHomePath = () =>
  useAppSelector(({ session: { status, signedIn } }) => {
    if (status !== 'signedIn' || !signedIn) return '/sign-in';
    return canAudit(signedIn.user.role) ? '/' : '/issues';
  });
