import SamplingPlanEditorScreen from './SamplingPlanEditorScreen';
import SamplingScreen from './SamplingScreen';

export default [
  { name: 'Sampling', component: SamplingScreen, titleKey: 'soil.plans.title' },
  { name: 'SamplingPlanEditor', component: SamplingPlanEditorScreen, titleKey: 'soil.plans.add' },
];
