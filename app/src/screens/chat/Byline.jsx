import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Tap} from '../../components/Tap';
import {Text} from '../../components/Text';
import {sizes, space} from '../../theme';
import {wordName} from '../../utils/wording';
import {useSafety} from '../moderation/SafetyHost';

/** Who wrote the messages below it. A deleted account's have no author. */
export function Byline({message: {id, author}}) {
  const {openPerson} = useSafety();
  const content = (
    <>
      <Avatar person={author} size={32} />
      <Text variant="tag" color={author ? 'text' : 'muted'} numberOfLines={1} style={styles.name}>
        {wordName(author)}
      </Text>
    </>
  );

  if (!author) return <View style={styles.byline}>{content}</View>;
  return (
    <Tap
      onPress={() => openPerson(author, {sourceType: 'message', sourceId: id})}
      style={styles.byline}>
      {content}
    </Tap>
  );
}

const styles = StyleSheet.create({
  byline: {
    maxWidth: '100%',
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  name: {flexShrink: 1},
});
