import JobEditorScreen from './JobEditorScreen';
import JobScreen from './JobScreen';

export default [
  { name: 'JobEditor', component: JobEditorScreen, titleKey: 'jobs.newTitle' },
  { name: 'Job', component: JobScreen, titleKey: 'jobs.title' },
];
