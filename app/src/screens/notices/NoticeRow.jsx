import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Tap} from '../../components/Tap';
import {Text} from '../../components/Text';
import {colors, radius, space} from '../../theme';
import {wordAge} from '../../utils/wording';
import {screenOf, wordNotice} from './summarize';

const LOOKS = {
  promoted: ['checkmark-circle-outline', 'success'],
  approved: ['people-outline', 'success'],
  repeated: ['repeat', 'success'],
  cancelled: ['close-circle-outline', 'error'],
  removed: ['remove-circle-outline', 'error'],
  declined: ['remove-circle-outline', 'error'],
  banned: ['ban-outline', 'error'],
  archived: ['archive-outline', 'muted'],
  changed: ['create-outline', 'warning'],
  left: ['person-remove-outline', 'warning'],
  reported: ['flag-outline', 'warning'],
  reminder: ['alarm-outline', 'info'],
  organizer_wrote: ['chatbubble-outline', 'info'],
  requested: ['person-add-outline', 'info'],
};

export function NoticeRow({notice, isNew, now}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [icon, color] = LOOKS[notice.type] ?? ['notifications-outline', 'info'];
  return (
    <Tap onPress={() => navigation.navigate(...screenOf(notice))}>
      <Card style={styles.row}>
        <View style={styles.icon}>
          <Icon name={icon} size={22} color={color} />
        </View>
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {notice.title}
          </Text>
          <Text>{wordNotice(notice)}</Text>
          <Text variant="caption" color="muted">
            {wordAge(now - Date.parse(notice.createdAt))}
          </Text>
        </View>
        {isNew && <Badge tone="info" label={t('notices.new')} />}
      </Card>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: space.ms, padding: space.ms},
  icon: {padding: 11, borderRadius: radius.round, backgroundColor: colors.page},
  words: {flex: 1, gap: 2},
});
