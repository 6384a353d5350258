import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {MoreButton} from '../../components/MoreButton';
import {space} from '../../theme';
import {PersonLink} from '../moderation/PersonLink';
import {useMemberActions} from './useMemberActions';

export function MemberRow({community, member}) {
  const {t} = useTranslation();
  const {buttons, options, isBusy} = useMemberActions(community, member);
  const {user, role} = member;
  const name = user.displayName;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <PersonLink
          person={user}
          source={{sourceType: 'community', sourceId: community.id}}
          caption={role !== 'member' && t(`communities.membership.${role}`)}
        />
        <MoreButton
          label={t('communities.members.optionsFor', {name})}
          title={name}
          options={options}
          disabled={isBusy}
        />
      </View>
      {buttons.length > 0 && (
        <View style={styles.row}>
          {buttons.map(button => (
            <Button
              key={button.label}
              small
              aria-label={`${button.label}: ${name}`}
              disabled={isBusy}
              style={styles.button}
              {...button}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: space.ms},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  button: {flex: 1},
});
