import i18next from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {openLink} from '../../components/LinkedText';
import {Tap} from '../../components/Tap';
import {Text} from '../../components/Text';
import {serverUrl} from '../../services/settings';
import {sizes, space} from '../../theme';

export const PUBLIC_PAGES = ['terms', 'privacy', 'safety', 'delete-account'];

export const openPublicPage = page => openLink(`${serverUrl}/${page}?lang=${i18next.language}`);

/** A row of links to the server's public pages. */
export function PageLinks({pages = PUBLIC_PAGES}) {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      {pages.map(page => (
        <Tap key={page} role="link" onPress={() => openPublicPage(page)} style={styles.link}>
          <Text variant="tiny" color="muted" style={styles.label}>
            {t(`common.pages.${page}`)}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.ms,
    marginHorizontal: -space.md,
  },
  link: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {textDecorationLine: 'underline'},
});
