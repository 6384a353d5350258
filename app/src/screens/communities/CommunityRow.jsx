import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card} from '../../components/Card';
import {CategoryTile} from '../../components/CategoryTile';
import {Tap} from '../../components/Tap';
import {Text} from '../../components/Text';
import {space} from '../../theme';

const NARROW = 360;

/** A row that opens its community. `children` end the row. */
export function CommunityRow({community, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {width} = useWindowDimensions();
  const {id, name, category, coverUrl, memberCount} = community;
  const members = t('communities.memberCount', {count: memberCount});

  return (
    <Card style={styles.card}>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: space.ms},
  opener: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.ms},
  words: {flex: 1},
});
