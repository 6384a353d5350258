import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Icon} from '../../components/Icon';
import {OptionsSheet} from '../../components/OptionsSheet';
import {Tap} from '../../components/Tap';
import {colors, radius} from '../../theme';

/** The avatar of a profile form, which adds, replaces or removes its photo. */
export function PhotoButton({form: {values, set, ...photo}}) {
  const {t} = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const label = t(values.photoUrl ? 'profile.photo.change' : 'profile.photo.add');
  const pick = () => photo.pick();

  return (
    <View>
      <Avatar person={values} preview={photo.uploading?.preview} size={76} />
      <Tap
        aria-label={label}
        style={StyleSheet.absoluteFill}
        disabled={Boolean(photo.uploading)}
        onPress={values.photoUrl ? () => setChoosing(true) : pick}>
        <View style={styles.badge}>
          <Icon name="camera" size={14} color="white" />
        </View>
      </Tap>
      <OptionsSheet
        visible={isChoosing}
        title={t('profile.photo.title')}
        onClose={() => setChoosing(false)}
        options={[
          {label: t('profile.photo.another'), icon: 'image-outline', onPress: pick},
          {
            label: t('profile.photo.remove'),
            icon: 'trash-outline',
            destructive: true,
            onPress: () => set('photoUrl', null),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
});
