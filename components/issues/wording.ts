import type { IconName, Tone } from '@/components/ui';
import type { IssueStatus, ResponseKind } from '@/domain/schemas/issue';

export const issueStatusTones: Record<IssueStatus, Tone> = {
  open: 'info',
  responded: 'info',
  reopened: 'caution',
  complied: 'success',
  closed: 'neutral',
};

export interface Deed {
  done: string;
  icon: IconName;
  tone: Tone;
}

export const responseWords: Record<ResponseKind, Deed & { action: string }> = {
  comment: { action: 'Add response', done: 'Responded', icon: 'chatbubble-outline', tone: 'info' },
  complied: {
    action: 'Mark complied',
    done: 'Marked complied',
    icon: 'checkmark-circle-outline',
    tone: 'success',
  },
  closed: { action: 'Close issue', done: 'Closed', icon: 'lock-closed-outline', tone: 'neutral' },
  reopened: { action: 'Reopen issue', done: 'Reopened', icon: 'refresh-outline', tone: 'caution' },
};
