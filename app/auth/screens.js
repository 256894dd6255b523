import { ForgotPassword } from './ForgotPassword';
import { Privacy } from './Privacy';
import { SignIn } from './SignIn';
import { SignUp } from './SignUp';

export const authScreens = [
  { name: 'SignIn', component: SignIn },
  { name: 'SignUp', component: SignUp },
  { name: 'ForgotPassword', component: ForgotPassword },
  { name: 'Privacy', component: Privacy },
];
