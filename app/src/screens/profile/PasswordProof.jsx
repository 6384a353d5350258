import {passwordChangeSchema, signInSchema} from '@local-plans/core/schemas/accounts';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {useForm} from '../../hooks/useForm';
import {NewPasswordField} from '../auth/NewPasswordField';
import {PasswordField} from '../auth/PasswordField';

const CURRENT = signInSchema.pick(['password']);
const CURRENT_AND_NEW = CURRENT.concat(passwordChangeSchema.pick(['newPassword']));

export function PasswordProof({email, asksNewPassword, action, onSubmit, onSaved}) {
  const {t} = useTranslation();
  const form = useForm({
    schema: asksNewPassword ? CURRENT_AND_NEW : CURRENT,
    initialValues: {password: '', newPassword: ''},
    onSubmit,
    onSaved,
  });

  return (
    <>
      <PasswordField
        label={t('auth.password.current')}
        {...form.field('password', {next: asksNewPassword && 'newPassword'})}
      />
      {asksNewPassword && (
        <NewPasswordField
          label={t('auth.password.new')}
          email={email}
          {...form.field('newPassword')}
        />
      )}
      <Button {...action} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
