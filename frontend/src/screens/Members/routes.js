import MembersScreen from './MembersScreen';

export default [{ name: 'Members', component: MembersScreen, titleKey: 'members.title' }];
