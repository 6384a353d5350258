import {StyleSheet, View} from 'react-native';
import {categoryLooks, radius} from '../theme';
import {Icon} from './Icon';
import {Photo} from './Photo';

/** The square at the start of a row: a picture where there is one, else the category's icon. */
export function CategoryTile({category, url, size = 60}) {
  const {icon, color} = categoryLooks[category];
  return (
    <View style={[styles.tile, {width: size, height: size, backgroundColor: color}]}>
      <Icon name={icon} size={size / 2} color="white" />
      {url && <Photo url={url} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
});
