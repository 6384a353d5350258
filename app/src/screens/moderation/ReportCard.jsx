import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {PersonLine} from '../../components/PersonLine';
import {Photo} from '../../components/Photo';
import {Text} from '../../components/Text';
import {colors, radius, space} from '../../theme';
import {wordAge} from '../../utils/wording';
import {ReportActions} from './ReportActions';

export function ReportCard({report, isCentral, now}) {
  const {t} = useTranslation();
  const facts = [isCentral && report.communityName, wordAge(now - Date.parse(report.createdAt))];

  // Of a person, the copy is their name and photo.
  const isOnlyName =
    report.targetType === 'user' &&
    report.text === report.author?.displayName &&
    !report.imageUrls.length;

  return (
    <Card style={styles.card}>
      <PersonLine person={report.author} caption={facts.filter(Boolean).join(' · ')} />
      <View style={styles.badges}>
        <Badge
          tone="error"
          icon="flag"
          label={t('safety.queue.count', {count: report.reportCount})}
        />
        {report.reasons.map(reason => (
          <Badge key={reason} tone="warning" label={t(`safety.reasons.${reason}`)} />
        ))}
        <Badge label={t(`safety.queue.targets.${report.targetType}`)} />
        {report.targetGone && <Badge label={t('safety.queue.gone')} />}
      </View>
      {!isOnlyName && (
        <View style={styles.copy}>
          {Boolean(report.planTitle) && (
            <Text variant="tag" color="muted">
              {t('safety.queue.inChat', {title: report.planTitle})}
            </Text>
          )}
          <Text>{report.text}</Text>
          {report.imageUrls.map(url => (
            <Photo
              key={url}
              url={url}
              label={t('safety.queue.image')}
              contentFit="contain"
              style={styles.image}
            />
          ))}
        </View>
      )}
      {report.sources.map(({type, text}) => (
        <View key={type + text} style={styles.copy}>
          <Text variant="tag" color="muted">
            {t(`safety.queue.sources.${type}`)}
          </Text>
          <Text>{text}</Text>
        </View>
      ))}
      {report.notes.map(note => (
        <Text key={note} color="muted">
          {t('safety.queue.note', {note})}
        </Text>
      ))}
      <ReportActions report={report} isCentral={isCentral} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.ms},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  copy: {gap: space.sm, padding: space.ms, borderRadius: radius.md, backgroundColor: colors.page},
  image: {height: 180},
});
