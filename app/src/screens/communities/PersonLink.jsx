import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Avatar} from '../../components/Avatar';
import {Tap} from '../../components/Tap';
import {Text} from '../../components/Text';
import {selectUser} from '../../store/session';
import {sizes, space} from '../../theme';
import {useSafety} from '../moderation/SafetyHost';

/** A photo and a name. Pressing anyone but oneself offers Block and Report. */
export function PersonLink({person, caption}) {
  const {openPerson} = useSafety();
  const isMe = useSelector(state => selectUser(state)?.id === person.id);
  const content = (
    <>
      <Avatar person={person} />
      <View style={styles.words}>
        <Text variant="link" numberOfLines={2}>
          {person.displayName}
        </Text>
        {caption && (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        )}
      </View>
    </>
  );

  if (isMe) return <View style={styles.row}>{content}</View>;
  return (
    <Tap onPress={() => openPerson(person)} style={styles.row}>
      {content}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1, minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.ms},
  words: {flex: 1},
});
