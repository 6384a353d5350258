import {useEffect} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {removeLinkPage} from '../services/page';
import {sizes, space} from '../theme';
import {Card} from './Card';
import {Halo} from './Halo';
import {PatternedView} from './PatternedView';
import {Text} from './Text';

/** A card in place of the whole app, with its buttons as children. It needs no provider. */
export function Interruption({icon, title, hint, children}) {
  useEffect(() => void removeLinkPage(), []);
  return (
    <PatternedView style={styles.ground}>
      <ScrollView contentContainerStyle={styles.middle}>
        <Card role="alert" style={styles.card}>
          <Halo icon={icon} />
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text color="muted" align="center" style={styles.hint}>
            {hint}
          </Text>
          {children}
        </Card>
      </ScrollView>
    </PatternedView>
  );
}

const styles = StyleSheet.create({
  ground: {flex: 1},
  middle: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg},
  card: {width: '100%', maxWidth: sizes.dialog, padding: space.lg},
  hint: {marginBottom: space.sm},
});
