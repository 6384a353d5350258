import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Tap} from '../../components/Tap';
import {Text} from '../../components/Text';
import {sizes, space} from '../../theme';

export function SentTo({email, onChange}) {
  const {t} = useTranslation();
  return (
    <View>
      <Text color="muted">{t('auth.code.sentTo')}</Text>
      <View style={styles.row}>
        <Text variant="link" style={styles.address}>
          {email}
        </Text>
        {onChange && (
          <Tap onPress={onChange} style={styles.change}>
            <Text variant="link" style={styles.underlined}>
              {t('auth.code.change')}
            </Text>
          </Tap>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.ms},
  address: {flexShrink: 1, minWidth: 0},
  change: {minHeight: sizes.touch, justifyContent: 'center', marginVertical: -space.ms},
  underlined: {textDecorationLine: 'underline'},
});
