import CleaningScreen from './CleaningScreen';
import OperationScreen from './OperationScreen';

export default [
  { name: 'Operation', component: OperationScreen, titleKey: 'operations.types.harvest' },
  { name: 'Cleaning', component: CleaningScreen, titleKey: 'operations.cleaning.title' },
];
