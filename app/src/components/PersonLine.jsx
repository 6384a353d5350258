import {StyleSheet, View} from 'react-native';
import {sizes, space} from '../theme';
import {wordName} from '../utils/wording';
import {Avatar} from './Avatar';
import {Text} from './Text';

/** A photo and a name, with an optional `caption`. `person` is null for a deleted account. */
export function PersonLine({person, caption, style}) {
  return (
    <View style={[styles.line, style]}>
      <Avatar person={person} />
      <View style={styles.words}>
        <Text variant="link" numberOfLines={2}>
          {wordName(person)}
        </Text>
        {caption && (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.ms},
  words: {flex: 1},
});
