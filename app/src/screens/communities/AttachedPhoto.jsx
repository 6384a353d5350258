import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Photo} from '../../components/Photo';
import {RoundButton} from '../../components/RoundButton';
import {colors, radius, space} from '../../theme';

/** An image in a form: how far it has been sent while `uploading`, and a way to be rid of it. */
export function AttachedPhoto({url, uploading, removeLabel, onRemove, style}) {
  const {t} = useTranslation();
  return (
    <View style={[styles.frame, style]}>
      {(url || uploading.preview) && (
        <Photo url={url} preview={uploading?.preview} style={StyleSheet.absoluteFill} />
      )}
      <RoundButton
        kind="floating"
        icon="close"
        label={uploading ? t('common.stopUpload') : removeLabel}
        onPress={uploading?.stop ?? onRemove}
      />
      {uploading && (
        <Badge label={t('posts.uploading', {percent: Math.round(uploading.progress * 100)})} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    padding: space.sm,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.divider,
  },
});
