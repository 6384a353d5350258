import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Photo} from '../../components/Photo';
import {Sheet} from '../../components/Sheet';
import {Tap} from '../../components/Tap';
import {colors, radius, space} from '../../theme';

/** A post's images, two to a row. They are cropped there, so each opens whole. */
export function PostImages({urls}) {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const [shown, setShown] = useState(null);
  const labelOf = index => t('posts.image', {number: index + 1, total: urls.length});

  return (
    <View style={styles.grid}>
      {urls.map((url, index) => (
        <Tap
          key={index}
          aria-label={labelOf(index)}
          onPress={() => setShown({index, isOpen: true})}
          style={styles.cell}>
          <Photo url={url} style={styles.cropped} />
        </Tap>
      ))}
      {shown && (
        <Sheet
          visible={shown.isOpen}
          title={labelOf(shown.index)}
          onClose={() => setShown({...shown, isOpen: false})}>
          <Photo url={urls[shown.index]} contentFit="contain" style={{height: height * 0.7}} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
  cell: {flexBasis: '40%', flexGrow: 1},
  cropped: {aspectRatio: 4 / 3, borderRadius: radius.md, backgroundColor: colors.divider},
});
