import { Privacy } from '../auth/Privacy';
import { AddChild } from './AddChild';
import { ChangePassword } from './ChangePassword';
import { DeleteAccount } from './DeleteAccount';
import { EditChild } from './EditChild';
import { Feedback } from './Feedback';
import { ManageChildren } from './ManageChildren';
import { ParentGate } from './ParentGate';
import { Policy } from './Policy';
import { Settings } from './Settings';
import { Subscription } from './Subscription';

export const parentScreens = [
  { name: 'ParentGate', component: ParentGate },
  { name: 'ManageChildren', component: ManageChildren },
  { name: 'AddChild', component: AddChild },
  { name: 'EditChild', component: EditChild },
  { name: 'Subscription', component: Subscription },
  { name: 'Policy', component: Policy },
  { name: 'Settings', component: Settings },
  { name: 'Feedback', component: Feedback },
  { name: 'ChangePassword', component: ChangePassword },
  { name: 'Privacy', component: Privacy },
  { name: 'DeleteAccount', component: DeleteAccount },
];
