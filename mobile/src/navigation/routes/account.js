import { SignInScreen } from '../../screens/account/SignInScreen';

export default [
  { name: 'SignIn', path: 'sign-in', component: SignInScreen, for: ['signedOut'], home: true },
];
