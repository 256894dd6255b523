import { Guide } from '@/Components/Account/Guide';

const SECTIONS = [
  {
    icon: 'leaf-outline',
    heading: 'About your child',
    paragraphs: [
      'A nickname, a shape, a school grade and two practice settings, and each answer with when it was given and how long it took.',
      'We use these only to choose the next problems and to show you how it’s going. We never ask for a real name, birthday, photo, voice or location.',
    ],
  },
  {
    icon: 'person-outline',
    tone: 'sky',
    heading: 'About you',
    paragraphs: [
      'Your email address, to sign you in and send a reset code. Your password, scrambled so that nobody can read it. Your slots, any feedback you send, and your time zone, so that days and weeks match yours.',
    ],
  },
  {
    icon: 'eye-off-outline',
    tone: 'lilac',
    heading: 'What we don’t do',
    paragraphs: [
      'There are no ads, analytics, trackers or social media. The app talks only to Tenleaf’s own server, over an encrypted connection.',
    ],
  },
  {
    icon: 'phone-portrait-outline',
    tone: 'sky',
    heading: 'On this device',
    paragraphs: [
      'Your sign-in, your children’s profiles, their next problems and any answers not yet sent, so that practice works offline.',
    ],
  },
  {
    icon: 'time-outline',
    tone: 'amber',
    heading: 'How long we keep it',
    paragraphs: [
      'Until you delete it. A deleted child or account disappears from the app at once, and is erased from our database within a day.',
      'In Settings you can export a copy of everything, or delete it all.',
    ],
  },
];

export function Privacy() {
  return (
    <Guide
      title="Privacy"
      opening="Tenleaf keeps what it needs to teach well, and nothing else."
      sections={SECTIONS}
    />
  );
}
