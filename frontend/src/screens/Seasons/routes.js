import CropAssignmentScreen from './CropAssignmentScreen';
import RotationScreen from './RotationScreen';
import SeasonScreen from './SeasonScreen';

export default [
  { name: 'CropAssignment', component: CropAssignmentScreen, titleKey: 'seasons.assign.title' },
  { name: 'Rotation', component: RotationScreen, titleKey: 'seasons.rotation.title' },
  { name: 'Season', component: SeasonScreen, titleKey: 'seasons.form.title' },
];
