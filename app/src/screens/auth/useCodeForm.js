import {CODE_DIGITS} from '@local-plans/core/limits';
import {codeSchema, passwordChangeSchema} from '@local-plans/core/schemas/accounts';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useForm} from '../../hooks/useForm';

const CODE = codeSchema.pick(['code']);
const CODE_AND_PASSWORD = CODE.concat(passwordChangeSchema.pick(['newPassword']));

/** A code, and perhaps a new password. A complete code submits itself, or moves to the password. */
export function useCodeForm({attempt, asksNewPassword, onAttempt, onSubmit, onSaved}) {
  const {t} = useTranslation();
  const [wrongCode, setWrongCode] = useState(null);

  const form = useForm({
    schema: asksNewPassword ? CODE_AND_PASSWORD : CODE,
    initialValues: {code: '', newPassword: ''},
    onSaved,
    async onSubmit(values) {
      const result = await onSubmit({attemptId: attempt.attemptId, ...values});
      const {code, triesLeft = 0} = result?.error ?? {};
      if (code === 'wrong_code') setWrongCode(values.code);
      if (code === 'wrong_code' || code === 'code_expired') onAttempt({triesLeft});
      return result;
    },
  });

  const {code} = form.values;
  const codeField = form.field('code', {next: asksNewPassword && 'newPassword'});
  const isComplete = code.length === CODE_DIGITS;
  const isWrong = code === wrongCode;

  const moveOn = useEffectEvent(() => isWrong || codeField.onSubmitEditing());
  useEffect(() => {
    if (isComplete) moveOn();
  }, [code, isComplete]);

  // A new attempt has a new code. A password that was typed stays.
  const clearCode = useEffectEvent(() => form.set('code', ''));
  useEffect(() => {
    clearCode();
  }, [attempt.attemptId]);

  // The empty boxes already show that a code is incomplete.
  const error = isWrong ? t('auth.code.wrong', {count: attempt.triesLeft}) : undefined;
  return {...form, codeField: {...codeField, error}, canSubmit: isComplete && !isWrong};
}
