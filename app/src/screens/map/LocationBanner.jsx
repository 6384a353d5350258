import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {useConfirm} from '../../components/ConfirmHost';
import {RoundButton} from '../../components/RoundButton';
import {openLocationSettings} from '../../services/locationAccess';
import {shadows} from '../../theme';

/** Says that the map shows the home city, and leads to where location is allowed. */
export function LocationBanner({city, onRetry, onClose}) {
  const {t} = useTranslation();
  const confirm = useConfirm();

  async function explain() {
    const help = {
      title: t('map.location.helpTitle'),
      message: t('map.location.help'),
      action: t('common.retry'),
    };
    if (await confirm(help)) onRetry();
  }

  const action = openLocationSettings
    ? {label: t('map.location.settings'), onPress: openLocationSettings}
    : {label: t('map.location.how'), onPress: explain};
  return (
    <Banner
      tone="info"
      icon="navigate-outline"
      text={t('map.location.banner', {city})}
      action={action}
      style={styles.banner}>
      <RoundButton kind="plain" icon="close" label={t('map.location.dismiss')} onPress={onClose} />
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: {boxShadow: shadows.card},
});
