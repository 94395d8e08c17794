import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import IconButton from '../../components/IconButton';
import OptionList from '../../components/OptionList';
import SearchField from '../../components/SearchField';
import Sheet from '../../components/Sheet';
import { FIELD_ORDERS } from '../../utils/sortFields';

const ORDER_ICONS = {
  name: 'text',
  area: 'resize',
  lastEvent: 'time-outline',
  nearest: 'navigate',
};

/** `search` is the result of `useFieldSearch`. */
export default function FieldsToolbar({ search }) {
  const { t } = useTranslation();
  const [isSortOpen, setIsSortOpen] = useState(false);
  const orderOptions = FIELD_ORDERS.map((value) => ({
    value,
    label: t(`fields.sort.orders.${value}`),
    icon: ORDER_ICONS[value],
  }));
  const selectOrder = (order) => {
    setIsSortOpen(false);
    search.selectOrder(order);
  };

  return (
    <>
      <SearchField
        label={t('fields.search')}
        value={search.query}
        onChangeText={search.setQuery}
        style={styles.search}
      />
      <IconButton
        icon="swap-vertical"
        variant="tinted"
        label={t('fields.sort.title')}
        onPress={() => setIsSortOpen(true)}
      />
      <Sheet
        isOpen={isSortOpen}
        title={t('fields.sort.title')}
        onClose={() => setIsSortOpen(false)}
      >
        <OptionList
          label={t('fields.sort.title')}
          options={orderOptions}
          value={search.order}
          onChange={selectOrder}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });
