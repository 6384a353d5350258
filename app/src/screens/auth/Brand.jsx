import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {space} from '../../theme';

export function Brand() {
  const {t} = useTranslation();
  return (
    <View style={styles.brand}>
      <Image
        aria-hidden
        source={require('../../assets/logo.png')}
        resizeMode="contain"
        style={styles.logo}
      />
      <Text variant="header" color="white" maxFontSizeMultiplier={1.1}>
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm},
  logo: {width: 28, height: 28},
});
