import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {PatternedView} from '../../components/PatternedView';
import {Text} from '../../components/Text';
import {space} from '../../theme';

export function ProfileSummary({user}) {
  const {t} = useTranslation();
  const interests = user.interests.map(category => t(`common.categories.${category}`));
  return (
    <PatternedView style={styles.summary}>
      <Avatar person={user} size={100} style={styles.avatar} />
      <Text role="heading" variant="header" color="white" align="center">
        {user.displayName}
      </Text>
      <Text color="mutedOnNavy" align="center">
        {user.email}
      </Text>
      <Text variant="chip" color="accent" align="center">
        {`${user.homeCity} · ${interests.join(', ')}`}
      </Text>
    </PatternedView>
  );
}

const styles = StyleSheet.create({
  summary: {gap: space.xs, marginHorizontal: -space.md, padding: space.lg, paddingBottom: space.md},
  avatar: {alignSelf: 'center', marginBottom: space.sm},
});
