import MembersScreen from './MembersScreen';
import TeamPersonScreen from './TeamPersonScreen';
import TeamScreen from './TeamScreen';

export default [
  { name: 'Members', component: MembersScreen, titleKey: 'members.title' },
  { name: 'Team', component: TeamScreen, titleKey: 'team.title' },
  { name: 'TeamPerson', component: TeamPersonScreen, titleKey: 'team.personTitle' },
];
