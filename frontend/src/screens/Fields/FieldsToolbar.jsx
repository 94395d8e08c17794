import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import OptionList from '../../components/OptionList';
import SearchField from '../../components/SearchField';
import Sheet from '../../components/Sheet';
import { SPACING } from '../../constants/theme';
import { FIELD_ORDERS } from '../../utils/sortFields';

const ORDER_ICONS = {
  name: 'text',
  area: 'resize',
  lastEvent: 'time-outline',
  nearest: 'navigate',
};

/** `search` is the result of `useFieldSearch`; `children` follow the sort button. */
export default function FieldsToolbar({ search, children }) {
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
    <View style={styles.toolbar}>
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
      {children}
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
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.medium,
  },
  search: { flex: 1 },
});
