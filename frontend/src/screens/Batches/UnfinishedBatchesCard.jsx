import Card from '../../components/Card';
import { useBatchRecords } from '../../hooks/batches/useBatchRecords';
import BatchRecordRow from './BatchRecordRow';

export default function UnfinishedBatchesCard() {
  const records = useBatchRecords().records.filter(({ status }) => status !== 'done');
  if (records.length === 0) return null;
  return (
    <Card>
      {records.map((record) => (
        <BatchRecordRow key={record.id} record={record} />
      ))}
    </Card>
  );
}
