import ComparisonScreen from './ComparisonScreen';
import PrescriptionEditorScreen from './PrescriptionEditorScreen';
import PrescriptionScreen from './PrescriptionScreen';
import PrescriptionsScreen from './PrescriptionsScreen';

export default [
  { name: 'Prescriptions', component: PrescriptionsScreen, titleKey: 'prescriptions.listTitle' },
  { name: 'Prescription', component: PrescriptionScreen, titleKey: 'prescriptions.title' },
  {
    name: 'PrescriptionEditor',
    component: PrescriptionEditorScreen,
    titleKey: 'prescriptions.title',
  },
  {
    name: 'PlannedAndApplied',
    component: ComparisonScreen,
    titleKey: 'prescriptions.comparison.title',
  },
];
