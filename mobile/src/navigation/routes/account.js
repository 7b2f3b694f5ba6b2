import { BUSINESS_TYPES } from '#domain/businesses.js';
import { ChooseRoleScreen } from '../../screens/account/ChooseRoleScreen';
import { EditBusinessScreen } from '../../screens/account/EditBusinessScreen';
import { PasswordScreen } from '../../screens/account/PasswordScreen';
import { PendingStatusScreen } from '../../screens/account/PendingStatusScreen';
import { RegistrationScreen } from '../../screens/account/RegistrationScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';
import { AdminHomeScreen } from '../../screens/admin/AdminHomeScreen';
import { RegistrationReviewScreen } from '../../screens/admin/RegistrationReviewScreen';
import { RegistrationsScreen } from '../../screens/admin/RegistrationsScreen';

const ADMIN = ['admin'];

export default [
  { name: 'SignIn', path: 'sign-in', component: SignInScreen, for: ['signedOut'], home: true },
  { name: 'ChooseRole', path: 'role', component: ChooseRoleScreen, for: ['newcomer'], home: true },
  { name: 'Registration', path: 'register', component: RegistrationScreen, for: ['newcomer'] },
  {
    name: 'PendingStatus',
    path: 'status',
    component: PendingStatusScreen,
    for: ['applicant', 'suspended'],
    home: true,
  },
  // At an address of its own, or a browser would reopen the form that has just been submitted.
  { name: 'Application', path: 'application', component: RegistrationScreen, for: ['applicant'] },
  {
    name: 'EditBusiness',
    path: 'profile/business',
    component: EditBusinessScreen,
    for: BUSINESS_TYPES,
  },
  {
    name: 'Password',
    path: 'profile/password',
    component: PasswordScreen,
    for: [...BUSINESS_TYPES, 'admin'],
  },
  { name: 'AdminHome', path: 'home', component: AdminHomeScreen, for: ADMIN },
  { name: 'Registrations', path: 'registrations', component: RegistrationsScreen, for: ADMIN },
  {
    name: 'RegistrationReview',
    path: 'registrations/:id',
    component: RegistrationReviewScreen,
    for: ADMIN,
  },
];
