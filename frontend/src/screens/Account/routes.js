import DeleteAccountScreen from './DeleteAccountScreen';
import DeletedFieldsScreen from './DeletedFieldsScreen';
import DisplayNameScreen from './DisplayNameScreen';

export default [
  { name: 'DeleteAccount', component: DeleteAccountScreen, titleKey: 'account.title' },
  { name: 'DeletedFields', component: DeletedFieldsScreen, titleKey: 'deletedFields.title' },
  { name: 'DisplayName', component: DisplayNameScreen, titleKey: 'displayName.title' },
];
