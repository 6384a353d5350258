import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {space} from '../../theme';
import {LeaveButton} from './LeaveButton';
import {MembershipButton} from './MembershipButton';
import {isAdmin, isBanned, isMember} from './permissions';

export function CommunityActions({community}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {id, myMembership, pendingCount, reportCount} = community;
  if (!myMembership) return <MembershipButton community={community} />;
  if (isBanned(community)) return null;

  const requests =
    pendingCount > 0 ? ` · ${t('communities.requestCount', {count: pendingCount})}` : '';
  const reports = reportCount > 0 ? ` · ${reportCount}` : '';
  return (
    <>
      <View style={styles.row}>
        {isMember(community) && (
          <Button
            icon="add"
            label={t('communities.detail.createPlan')}
            onPress={() => navigate('PlanForm', {communityId: id})}
            style={styles.wide}
          />
        )}
        <LeaveButton community={community} style={!isMember(community) && styles.wide} />
      </View>
      {isAdmin(community) && (
        <View style={styles.row}>
          <Chip
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => navigate('CommunityForm', {id})}
          />
          <Chip
            icon="people-outline"
            label={t('communities.members.title') + requests}
            onPress={() => navigate('Members', {id})}
          />
          <Chip
            icon="shield-checkmark-outline"
            label={t('safety.queue.title') + reports}
            onPress={() => navigate('Moderation', {communityId: id})}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  wide: {flexGrow: 1},
});
