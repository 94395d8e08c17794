import { useImportPreview } from '../../hooks/imports/useImportPreview';
import withField from '../withField';
import ColumnsForm from './ColumnsForm';
import PreviewPlaceholder from './PreviewPlaceholder';

function ImportColumnsScreen({ navigation, route }) {
  const { query, changeMapping } = useImportPreview(route.params);
  if (!query.data) return <PreviewPlaceholder query={query} onBack={navigation.goBack} />;
  function applyColumns(columns) {
    changeMapping({ columns });
    navigation.popTo('ImportPreview', route.params);
  }
  return (
    <ColumnsForm key={query.data.mapping.tableName} preview={query.data} onApply={applyColumns} />
  );
}

export default withField(ImportColumnsScreen, { isEditor: true });
