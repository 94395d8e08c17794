import FieldViewScreen from './FieldViewScreen';

export default [{ name: 'FieldView', component: FieldViewScreen, titleKey: 'fieldView.title' }];
