import { GRACE_DAYS } from '@tenleaf/rules';
import { Guide } from '@/Components/Account/Guide';
import { useServices } from '@/hooks/useServices';

const ONE_EACH = {
  icon: 'person-outline',
  heading: 'One slot, one child',
  paragraphs: [
    'A slot opens the whole course, grades 1 to 6, for one child on any of your devices. Add a slot for each brother or sister.',
  ],
};

const FROM_THE_STORE = {
  icon: 'card-outline',
  tone: 'sky',
  heading: 'Paying and canceling',
  paragraphs: [
    'The store shows the price before you pay, and renews each slot on its own date. Cancel or ask for a refund there. A canceled slot runs to its date.',
    'If a slot you bought is missing, choose Restore purchases. A purchase gives one slot to one Tenleaf account, however often it’s restored.',
  ],
};

const fromSupport = (supportEmail) => ({
  icon: 'mail-outline',
  tone: 'sky',
  heading: 'Adding and renewing',
  paragraphs: [
    `This version of the app takes no payments, and nothing renews by itself. To add, renew or end a slot, write to ${supportEmail}.`,
  ],
});

const ENDING = [
  {
    icon: 'time-outline',
    tone: 'amber',
    heading: `${GRACE_DAYS} days of grace`,
    paragraphs: [
      `If a slot passes its date without being renewed, your child can keep practicing for ${GRACE_DAYS} more days. A slot that is ended early stops at once.`,
    ],
  },
  {
    icon: 'pause-outline',
    tone: 'lilac',
    heading: 'When a slot expires',
    paragraphs: [
      'The start button reads “Ask a parent”. Nothing is deleted: the dashboard still shows every record.',
      'Renew the slot or give your child a free one, and they carry on where they stopped.',
    ],
  },
  {
    icon: 'swap-horizontal-outline',
    heading: 'Using a slot for someone else',
    paragraphs: [
      'Deleting a child erases their records and frees the slot at once, with its date unchanged. It doesn’t cancel the slot.',
    ],
  },
];

export function Policy({ route }) {
  const { slotStore } = useServices();
  const paying = slotStore ? FROM_THE_STORE : fromSupport(route.params.supportEmail);
  return (
    <Guide
      title="Subscription policy"
      opening="All of it, in plain words."
      sections={[ONE_EACH, paying, ...ENDING]}
    />
  );
}
