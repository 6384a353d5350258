import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components/ConfirmHost';

/**
 * Asks before a changed form is left. While it is being sent, leaving waits for the answer: a
 * failure would lose the text, and `onSubmit` would navigate from whichever screen was then on top.
 */
export function useDiscardGuard({isDirty, isSubmitting = false, isSaved}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const waiting = useRef(null);

  async function leaveIfSure(action) {
    const question = t('common.discard', {returnObjects: true});
    if (await confirm({...question, destructive: true})) navigation.dispatch(action);
  }

  usePreventRemove(isDirty || isSubmitting, ({data: {action}}) => {
    if (isSubmitting) waiting.current = action;
    else leaveIfSure(action);
  });

  const onAnswered = useEffectEvent(() => {
    const action = waiting.current;
    waiting.current = null;
    if (!action) return;
    if (isSaved || !isDirty) navigation.dispatch(action);
    else leaveIfSure(action);
  });
  useEffect(() => {
    if (!isSubmitting) onAnswered();
  }, [isSubmitting]);
}
