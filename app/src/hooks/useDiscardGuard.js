import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components/ConfirmHost';

/** Asks before a changed form is left. Navigating from its `onSubmit` asks nothing. */
export function useDiscardGuard({isDirty, isSubmitting}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(isDirty && !isSubmitting, async ({data}) => {
    const question = t('common.discard', {returnObjects: true});
    if (await confirm({...question, destructive: true})) navigation.dispatch(data.action);
  });
}
