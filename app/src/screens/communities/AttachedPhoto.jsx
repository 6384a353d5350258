import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Photo} from '../../components/Photo';
import {RoundButton} from '../../components/RoundButton';
import {colors, radius, space} from '../../theme';

/** An image in a form: how far it has been sent while `uploading`, and then a way to remove it. */
export function AttachedPhoto({url, uploading, removeLabel, onRemove, style}) {
  const {t} = useTranslation();
  return (
    <View style={[styles.frame, style]}>
      <Photo url={url} preview={uploading?.preview} style={StyleSheet.absoluteFill} />
      {uploading ? (
        <Badge label={t('posts.uploading', {percent: Math.round(uploading.progress * 100)})} />
      ) : (
        <RoundButton kind="floating" icon="close" label={removeLabel} onPress={onRemove} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'flex-end',
    padding: space.sm,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.divider,
  },
});
