import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useOperationFormatters } from '../../hooks/operations/useOperationFormatters';
import { joinParts } from '../Records/eventPresentation';

const GROUP_ICONS = {
  varieties: 'leaf-outline',
  products: 'flask-outline',
  machines: 'cog-outline',
};

/** A card each for the varieties, products and machines that the log names. */
export default function SharesCard({ operation }) {
  const { t } = useTranslation();
  const { formatAmount, formatRate, formatMoisture, formatArea } =
    useOperationFormatters(operation);
  // A single product is in the title.
  const hasRows = ([group]) => operation[group].length > Number(group === 'products');
  return Object.entries(GROUP_ICONS)
    .filter(hasRows)
    .map(([group, icon]) => (
      <Card key={group} title={t(`operations.shares.${group}`)}>
        {operation[group].map(({ name, amount, rate, areaHa, moisturePct }) => (
          <ListRow
            key={name}
            icon={icon}
            title={name ?? t('operations.shares.unnamed')}
            subtitle={joinParts([
              formatAmount(amount),
              formatRate(rate),
              formatArea(areaHa),
              moisturePct && formatMoisture(moisturePct),
            ])}
          />
        ))}
      </Card>
    ));
}
