import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';

const FIRST_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 30;

/** The first few of `rows`, with a button for more. It renders nothing without any. */
export default function RowsCard({ title, rows, renderRow }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(FIRST_ROW_COUNT);
  if (rows.length === 0) return null;
  return (
    <Card role="group" aria-label={title} title={title}>
      {rows.slice(0, rowCount).map(renderRow)}
      {rows.length > rowCount ? (
        <Button
          isCompact
          variant="text"
          icon="chevron-down"
          label={t('today.showMore', { count: rows.length - rowCount })}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      ) : null}
    </Card>
  );
}
