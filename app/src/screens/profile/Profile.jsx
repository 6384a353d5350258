import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {OptionsSheet} from '../../components/OptionsSheet';
import {Page} from '../../components/Page';
import {Scroll} from '../../components/Scroll';
import {SettingsRow} from '../../components/SettingsRow';
import {useSaveProfileMutation} from '../../store/accountApi';
import {selectUser} from '../../store/session';
import {space} from '../../theme';
import {openPublicPage, PUBLIC_PAGES} from '../auth/PageLinks';
import {CreditsRow} from './CreditsRow';
import {LanguageRow} from './LanguageRow';
import {ModeratorRows} from './ModeratorRows';
import {ProfileSummary} from './ProfileSummary';
import {useSignOut} from './useSignOut';

export function Profile({navigation}) {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const user = useSelector(selectUser);
  const signOut = useSignOut();
  const [saveProfile] = useSaveProfileMutation();
  const [isShowingPages, setShowingPages] = useState(false);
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
          icon="notifications-outline"
          {...t('profile.planEmails', {returnObjects: true})}
          on={user.planEmails ?? true}
          onPress={() => saveProfile({planEmails: user.planEmails === false})}
        />
        <SettingsRow
          icon="mail-outline"
          label={t('profile.email.title')}
          onPress={open('ChangeEmail')}
        />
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
        {user.isModerator && <ModeratorRows open={open} />}
        <SettingsRow
          icon="document-text-outline"
          label={t('profile.pages')}
          onPress={() => setShowingPages(true)}
        />
        <OptionsSheet
          visible={isShowingPages}
          title={t('profile.pages')}
          options={PUBLIC_PAGES.map(page => ({
            label: t(`common.pages.${page}`),
            icon: 'open-outline',
            onPress: () => openPublicPage(page),
          }))}
          onClose={() => setShowingPages(false)}
        />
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
