import ScoutingRoundScreen from './ScoutingRoundScreen';
import ScoutingScreen from './ScoutingScreen';

export default [
  { name: 'Scouting', component: ScoutingScreen, titleKey: 'scouting.title' },
  { name: 'ScoutingRound', component: ScoutingRoundScreen, titleKey: 'scouting.round.title' },
];
