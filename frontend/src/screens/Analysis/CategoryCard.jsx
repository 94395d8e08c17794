import { measureClasses } from '@barazda/core';
import { useMemo } from 'react';
import Card from '../../components/Card';
import ClassRow from './ClassRow';

/** A row per class of a categorical layer, with `formatClass({ areaHa, mean })` of `values` in it. */
export default function CategoryCard({ title, layer, grid, values, formatClass }) {
  const classes = useMemo(() => measureClasses(layer, grid, values), [layer, grid, values]);
  const { labels, colors } = layer.scale;
  return (
    <Card title={title}>
      {classes.map((measurement, index) => (
        <ClassRow
          key={index}
          label={labels[index]}
          color={colors[index]}
          areaHa={measurement.areaHa}
          value={formatClass(measurement)}
        />
      ))}
    </Card>
  );
}
