import { BUSINESS_TYPES } from '#domain/businesses.js';
import { DeleteDataScreen } from '../../screens/account/DeleteDataScreen';
import { ProfileScreen } from '../../screens/account/ProfileScreen';
import { ActivityScreen } from '../../screens/admin/ActivityScreen';
import { CategoriesScreen } from '../../screens/admin/CategoriesScreen';
import { DeletionsScreen } from '../../screens/admin/DeletionsScreen';
import { UserDetailScreen } from '../../screens/admin/UserDetailScreen';
import { UsersScreen } from '../../screens/admin/UsersScreen';
import { SettingsScreen } from '../../screens/wholesaler/SettingsScreen';

const ADMIN = ['admin'];

export default [
  { name: 'Categories', path: 'categories', component: CategoriesScreen, for: ADMIN },
  { name: 'Users', path: 'users', component: UsersScreen, for: ADMIN },
  { name: 'UserDetail', path: 'users/:id', component: UserDetailScreen, for: ADMIN },
  { name: 'Activity', path: 'activity', component: ActivityScreen, for: ADMIN },
  { name: 'Deletions', path: 'deletions', component: DeletionsScreen, for: ADMIN },
  { name: 'Profile', path: 'profile', component: ProfileScreen, for: [...BUSINESS_TYPES, 'admin'] },
  { name: 'Settings', path: 'settings', component: SettingsScreen, for: ['wholesaler'] },
  {
    name: 'DeleteData',
    path: 'delete-my-data',
    component: DeleteDataScreen,
    for: [...BUSINESS_TYPES, 'newcomer', 'applicant', 'suspended'],
  },
];
