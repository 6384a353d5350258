import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {FieldFrame} from '../../components/FieldFrame';
import {AttachedPhoto} from './AttachedPhoto';

export function CoverField({url, uploading, error, onPick, onRemove}) {
  const {t} = useTranslation();
  return (
    <FieldFrame label={t('communities.form.cover')} aside={t('common.optional')} error={error}>
      {(url || uploading) && (
        <AttachedPhoto
          {...{url, uploading, onRemove}}
          removeLabel={t('communities.form.removeCover')}
          style={styles.cover}
        />
      )}
      <Button
        kind="outline"
        small
        icon="image-outline"
        label={t(url ? 'communities.form.changeCover' : 'communities.form.addCover')}
        busy={Boolean(uploading)}
        onPress={onPick}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  cover: {aspectRatio: 2},
});
