import { measureClasses } from '@barazda/core';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ZoneRow from './ZoneRow';

/** A row per class of a categorical layer, with `formatClass({ areaHa, mean })` of `values` in it. */
export default function CategoryCard({ title, layer, grid, values, formatClass }) {
  const classes = useMemo(() => measureClasses(layer, grid, values), [layer, grid, values]);
  const { labels, colors } = layer.scale;
  return (
    <Card title={title}>
      {classes.map((measurement, index) => (
        <ZoneRow
          key={index}
          zone={{ ...measurement, category: labels[index], color: colors[index] }}
        >
          <AppText variant="strong" style={styles.value}>
            {formatClass(measurement)}
          </AppText>
        </ZoneRow>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ value: { textAlign: 'right' } });
