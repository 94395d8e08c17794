import AnalysisScreen from './AnalysisScreen';

export default [{ name: 'Analysis', component: AnalysisScreen, titleKey: 'analysis.title' }];
