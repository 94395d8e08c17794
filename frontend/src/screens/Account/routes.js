import DeleteAccountScreen from './DeleteAccountScreen';

export default [
  { name: 'DeleteAccount', component: DeleteAccountScreen, titleKey: 'account.title' },
];
