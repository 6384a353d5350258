import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {PersonLine} from '../../components/PersonLine';
import {Tap} from '../../components/Tap';
import {selectUser} from '../../store/session';
import {useSafety} from './SafetyHost';

/** A person who fills a row. Pressing anyone but oneself offers Block and Report. */
export function PersonLink({person, source, caption}) {
  const {openPerson} = useSafety();
  const isMe = useSelector(state => selectUser(state)?.id === person.id);

  if (isMe) return <PersonLine person={person} caption={caption} style={styles.wide} />;
  return (
    <Tap onPress={() => openPerson(person, source)} style={styles.wide}>
      <PersonLine person={person} caption={caption} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  wide: {flex: 1},
});
