import { withPractice } from '@/Components/Practice/withPractice';
import { CheckResult } from './CheckResult';
import { ChildHome } from './ChildHome';
import { Misses } from './Misses';
import { ProfilePicker } from './ProfilePicker';
import { Session } from './Session';
import { Summary } from './Summary';
import { UnitCheck } from './UnitCheck';

// These appear at once, and a thumb that slips off the pad's edge can't swipe them away.
const IN_PLACE = { animation: 'none', gestureEnabled: false };

export const childScreens = [
  { name: 'ProfilePicker', component: ProfilePicker },
  { name: 'ChildHome', component: withPractice(ChildHome) },
  { name: 'Session', component: withPractice(Session), options: IN_PLACE },
  { name: 'Summary', component: withPractice(Summary), options: IN_PLACE },
  { name: 'UnitCheck', component: withPractice(UnitCheck), options: IN_PLACE },
  { name: 'CheckResult', component: withPractice(CheckResult), options: IN_PLACE },
  { name: 'Misses', component: withPractice(Misses) },
];
