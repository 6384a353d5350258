import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {SavedCopyBanner} from '../../components/SavedCopyBanner';
import {shadows} from '../../theme';

/** Warns that the plans in view are old, or are not all that there are. */
export function FreshnessNote({found: {query, isAtLimit}}) {
  const {t} = useTranslation();

  return (
    <>
      <SavedCopyBanner query={query} style={styles.note} />
      {isAtLimit && (
        <Banner tone="info" icon="layers-outline" text={t('map.truncated')} style={styles.note} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: {boxShadow: shadows.card},
});
