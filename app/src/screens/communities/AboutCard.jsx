import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {CategoryTile} from '../../components/CategoryTile';
import {FoldedText} from '../../components/FoldedText';
import {Photo} from '../../components/Photo';
import {Text} from '../../components/Text';
import {categoryLooks, colors, radius, space} from '../../theme';
import {CommunityActions} from './CommunityActions';
import {MembershipBadge} from './MembershipBadge';

export function AboutCard({community}) {
  const {t} = useTranslation();
  const {name, category, description, rules, coverUrl, visibility, myMembership} = community;

  return (
    <Card style={styles.card}>
      {coverUrl && (
        <Photo url={coverUrl} label={t('communities.form.cover')} style={styles.cover} />
      )}
      <View style={styles.identity}>
        <CategoryTile category={category} size={52} />
        <View style={styles.names}>
          <Text variant="tag" color={categoryLooks[category].color}>
            {t(`common.categories.${category}`)}
          </Text>
          <Text role="heading" variant="heading">
            {name}
          </Text>
        </View>
      </View>
      <View style={styles.facts}>
        <Badge
          icon="people-outline"
          label={t('communities.memberCount', {count: community.memberCount})}
        />
        {visibility === 'approval' && (
          <Badge icon="lock-closed-outline" label={t('communities.form.approval')} />
        )}
        {myMembership && <MembershipBadge membership={myMembership} />}
      </View>
      {description !== '' && <FoldedText text={description} />}
      {rules !== '' && (
        <View>
          <Text role="heading" variant="link">
            {t('communities.detail.rules')}
          </Text>
          <FoldedText color="muted" text={rules} />
        </View>
      )}
      <CommunityActions community={community} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.ms},
  cover: {aspectRatio: 2, borderRadius: radius.md, backgroundColor: colors.divider},
  identity: {flexDirection: 'row', alignItems: 'center', gap: space.ms},
  names: {flex: 1},
  facts: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm},
});
