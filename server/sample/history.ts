import type { ResponseKind } from '@/domain/schemas/issue';
import type { SampleOrganisation } from './organisation';

/** A question, found by some of its words, that was answered "no". */
export interface Finding {
  question: string;
  remark: string;
  issue?: { title: string; dueInDays: number; responses: [ResponseKind, string][] };
}

export interface FinishedAudit {
  site: keyof SampleOrganisation['sites'];
  auditor: keyof SampleOrganisation['auditors'];
  daysAgo: number;
  /** The lowest of its ratings. */
  rating: number;
  findings: Finding[];
  awaitsReview?: true;
}

const finding = (question: string, remark: string, issue?: Finding['issue']): Finding => ({
  question,
  remark,
  issue,
});

/** Oldest first. */
export const history: FinishedAudit[] = [
  {
    site: 'harbourBranch',
    auditor: 'b',
    daysAgo: 190,
    rating: 2,
    findings: [
      finding('two key holders together', 'One officer held both keys during the lunch hour.', {
        title: 'Vault opened by one key holder',
        dueInDays: 7,
        responses: [
          ['comment', 'A second relief key holder is being appointed.'],
          ['complied', 'The relief key holder is in place and the rota is signed.'],
          ['closed', 'Checked against the vault register.'],
        ],
      }),
      finding('proof of address', 'Missing in 4 of 25 files.'),
      finding('periodic customer reviews', 'Eleven reviews are overdue.'),
      finding('suspense accounts', 'Two items are more than 60 days old.'),
      finding("leaver's access", 'One account stayed active for three weeks.'),
      finding('evacuation drill', 'The last drill was ten months ago.'),
      finding('previous audit', 'Two findings are still open.'),
    ],
  },
  {
    site: 'harbourBranch',
    auditor: 'a',
    daysAgo: 95,
    rating: 3,
    findings: [
      finding('periodic customer reviews', 'Three reviews are overdue.'),
      finding('unattended screens', 'One screen was unlocked at the enquiry desk.'),
    ],
  },
  {
    site: 'ringRoadFuel',
    auditor: 'c',
    daysAgo: 40,
    rating: 2,
    findings: [
      finding('emergency stop', 'Pump 4 kept running when the stop was pressed.', {
        title: 'Emergency stop does not cut pump 4',
        dueInDays: 14,
        responses: [],
      }),
      finding('hoses and nozzles', 'The diesel hose on pump 2 is cracked.', {
        title: 'Cracked hose on pump 2',
        dueInDays: 60,
        responses: [
          ['complied', 'The hose has been taped.'],
          ['reopened', 'Tape is not a repair. Replace the hose.'],
        ],
      }),
      finding('spill kit', 'No absorbent granules.'),
    ],
  },
  {
    site: 'riversideShop',
    auditor: 'a',
    daysAgo: 21,
    rating: 3,
    findings: [
      finding('shelf prices', 'Two of ten labels showed an offer that had ended.', {
        title: 'Shelf prices differ from the till',
        dueInDays: 30,
        responses: [['complied', 'All offer labels are now checked each Monday before opening.']],
      }),
      finding('refused age-restricted', 'No entries for five weeks.', {
        title: 'Log of refused sales is not kept',
        dueInDays: 35,
        responses: [['comment', 'Refresher training is booked for all till staff.']],
      }),
    ],
  },
  {
    site: 'marketBranch',
    auditor: 'd',
    daysAgo: 9,
    rating: 4,
    findings: [
      finding('complaints procedure', 'The poster was removed for redecoration.', {
        title: 'Complaints procedure not on display',
        dueInDays: 30,
        responses: [],
      }),
    ],
  },
  {
    site: 'stationShop',
    auditor: 'b',
    daysAgo: 3,
    rating: 4,
    findings: [finding('first-aid kit', 'The eyewash is out of date.')],
  },
  {
    site: 'ringRoadFuel',
    auditor: 'c',
    daysAgo: 1,
    rating: 3,
    awaitsReview: true,
    findings: [
      finding('leak detection', 'A sensor fault was showing. The engineer cleared it during the visit.'),
      finding('delivery checklist', 'Three of the last ten deliveries have no signed checklist.', {
        title: 'Tanker deliveries without a signed checklist',
        dueInDays: 21,
        responses: [],
      }),
    ],
  },
];
