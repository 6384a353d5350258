import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components/ConfirmHost';

/** Asks before a form is left with something changed, or still on its way to the server. */
export function useDiscardGuard({isDirty, isSubmitting, isSaved, uploading}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const risk =
    !isSaved &&
    ((isSubmitting && 'leaveSaving') || (uploading && 'leaveUploading') || (isDirty && 'discard'));

  usePreventRemove(Boolean(risk), async ({data: {action}}) => {
    const isSure = await confirm({
      ...t(`common.${risk}`, {returnObjects: true}),
      destructive: true,
    });
    if (isSure) navigation.dispatch(action);
  });
}
