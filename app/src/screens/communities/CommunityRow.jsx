import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card} from '../../components/Card';
import {CategoryTile} from '../../components/CategoryTile';
import {Icon} from '../../components/Icon';
import {Tap} from '../../components/Tap';
import {Text} from '../../components/Text';
import {useNow} from '../../hooks/useNow';
import {colors, radius, sizes, space} from '../../theme';
import {wordMoment} from '../../utils/wording';

const NARROW = 360;

/** A row that opens its community, above one that opens its next plan. `children` end the row. */
export function CommunityRow({community, nextPlan, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {width} = useWindowDimensions();
  const {id, name, category, coverUrl, memberCount} = community;
  const now = useNow();
  const members = t('communities.memberCount', {count: memberCount});

  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Tap onPress={() => navigation.navigate('Community', {id})} style={styles.opener}>
          <CategoryTile category={category} url={coverUrl} size={width < NARROW ? 44 : 60} />
          <View style={styles.words}>
            <Text variant="strong" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" color="muted">
              {`${t(`common.categories.${category}`)} · ${members}`}
            </Text>
          </View>
        </Tap>
        {children}
      </View>
      {nextPlan && (
        <Tap onPress={() => navigation.navigate('Plan', {id: nextPlan.id})} style={styles.nextPlan}>
          <Icon name="calendar-outline" size={18} color="primary" />
          <Text variant="caption" numberOfLines={2} style={styles.words}>
            <Text variant="tag">{wordMoment(nextPlan.startsAt, now)}</Text>
            {` · ${nextPlan.title}`}
          </Text>
          <Icon name="chevron-forward" size={16} color="muted" />
        </Tap>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.sm, padding: space.ms},
  top: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  nextPlan: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.ms,
    borderRadius: radius.md,
    backgroundColor: colors.page,
  },
  opener: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.ms},
  words: {flex: 1},
});
