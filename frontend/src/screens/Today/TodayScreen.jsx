import { min } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import ScrollScreen from '../../components/ScrollScreen';
import { SPACING } from '../../constants/theme';
import { useFarmDigest } from '../../hooks/today/useFarmDigest';
import { useFarmWeather } from '../../hooks/today/useFarmWeather';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import SyncBanner from '../Sync/SyncBanner';
import FarmWeatherNotice from './FarmWeatherNotice';
import ForecastCards from './ForecastCards';
import LastUpdatedText from './LastUpdatedText';
import RainCard from './RainCard';
import RecordCards from './RecordCards';
import withFields from './withFields';

function TodayScreen({ fields, navigation }) {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  const farmWeather = useFarmWeather(fields);
  const digest = useFarmDigest(fields);
  const columnStyle = [styles.stack, isWideLayout && styles.column];

  return (
    <>
      <SyncBanner />
      <ScrollScreen contentStyle={isWideLayout && styles.wideContent}>
        <View style={[styles.header, isWideLayout && styles.wideHeader]}>
          <View style={styles.actions}>
            {fields.some((field) => field.canEdit) ? (
              <Button
                isCompact
                icon="add"
                label={t('today.newJob')}
                onPress={() => navigation.navigate('JobEditor', {})}
                style={styles.action}
              />
            ) : null}
            <Button
              isCompact
              variant="secondary"
              icon="calendar-outline"
              label={t('calendar.title')}
              onPress={() => navigation.navigate('FarmCalendar', {})}
              style={styles.action}
            />
          </View>
          <LastUpdatedText
            timeMs={min([farmWeather.fetchedAt, digest.isFromCache ? digest.syncedAt : undefined])}
            timeZone={fields[0].timeZone}
          />
        </View>
        <View style={[styles.stack, isWideLayout && styles.columns]}>
          <View style={columnStyle}>
            <FarmWeatherNotice farmWeather={farmWeather} />
            {farmWeather.fetchedAt ? (
              <>
                <ForecastCards farmWeather={farmWeather} fieldCount={fields.length} />
                <RainCard farmWeather={farmWeather} />
              </>
            ) : null}
          </View>
          <View style={columnStyle}>
            <RecordCards digest={digest} nowMs={farmWeather.nowMs} />
          </View>
        </View>
      </ScrollScreen>
    </>
  );
}

export default withFields(TodayScreen);

const styles = StyleSheet.create({
  wideContent: { maxWidth: 1400 },
  header: { gap: SPACING.small },
  wideHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  action: { flexGrow: 1 },
  stack: { gap: SPACING.page },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1 },
});
