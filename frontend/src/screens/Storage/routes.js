import StorageScreen from './StorageScreen';

export default [{ name: 'Storage', component: StorageScreen, titleKey: 'storage.title' }];
