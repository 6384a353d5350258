import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Field} from '../../components/Field';
import {Tap} from '../../components/Tap';
import {Text} from '../../components/Text';
import {sizes, space} from '../../theme';
import {suggestEmail} from './suggestEmail';

export function EmailField(field) {
  const {t} = useTranslation();
  const meant = suggestEmail(field.value);
  return (
    <Field
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      // What iOS files a saved password under.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...field}>
      {meant && (
        <Tap onPress={() => field.onChangeText(meant)} style={styles.suggestion}>
          <Text variant="chip" color="info" aria-live="polite">
            {t('auth.didYouMean', {email: meant})}
          </Text>
        </Tap>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    marginTop: -6,
    marginBottom: -space.sm,
  },
});
