import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/Field';
import {RoundButton} from '../../components/RoundButton';

export function PasswordField(field) {
  const {t} = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    <Field
      label={t('auth.password.label')}
      secureTextEntry={!isShown}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <RoundButton
          kind="plain"
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={t(isShown ? 'auth.password.hide' : 'auth.password.show')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...field}
    />
  );
}
