import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {Page} from '../../components/Page';
import {Scroll} from '../../components/Scroll';
import {SettingsRow} from '../../components/SettingsRow';
import {selectUser} from '../../store/session';
import {space} from '../../theme';
import {CreditsRow} from './CreditsRow';
import {LanguageRow} from './LanguageRow';
import {ProfileSummary} from './ProfileSummary';
import {useSignOut} from './useSignOut';

export function Profile({navigation}) {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const user = useSelector(selectUser);
  const signOut = useSignOut();
  const open = name => () => navigation.navigate(name);

  return (
    <Page ground="primary">
      <Scroll style={{marginTop: top}} contentStyle={styles.rows}>
        <ProfileSummary user={user} />
        <SettingsRow
          icon="create-outline"
          label={t('profile.edit')}
          onPress={open('EditProfile')}
        />
        <LanguageRow />
        <SettingsRow
          icon="key-outline"
          label={t(user.hasPassword ? 'profile.password.change' : 'profile.password.set')}
          onPress={open('Password')}
        />
        <SettingsRow
          icon="phone-portrait-outline"
          label={t('profile.devices.title')}
          onPress={open('Devices')}
        />
        <SettingsRow icon="ban-outline" label={t('profile.blocked')} onPress={open('Blocked')} />
        {user.isModerator && (
          <SettingsRow
            icon="shield-checkmark-outline"
            label={t('profile.moderation')}
            onPress={open('Moderation')}
          />
        )}
        <CreditsRow />
        <SettingsRow icon="log-out-outline" label={t('profile.signOut.action')} onPress={signOut} />
        <SettingsRow
          destructive
          icon="trash-outline"
          label={t('profile.delete.title')}
          onPress={open('DeleteAccount')}
        />
      </Scroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  rows: {gap: space.sm, paddingTop: 0},
});
