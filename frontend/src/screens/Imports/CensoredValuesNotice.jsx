import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';

/** Says how the `count` of results such as "<0.1" were read. */
export default function CensoredValuesNotice({ count }) {
  const { t } = useTranslation();
  return count > 0 ? <Banner message={t('soil.censoredValues', { count })} /> : null;
}
