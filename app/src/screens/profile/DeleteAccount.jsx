import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useConfirm} from '../../components/ConfirmHost';
import {toast} from '../../services/toasts';
import {useDeleteAccountMutation} from '../../store/accountApi';
import {forgetSession} from '../../store/sessionFlow';
import {ProofPage} from './ProofPage';

export function DeleteAccount() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [deleteAccount] = useDeleteAccountMutation();

  async function remove(proof) {
    const question = t('profile.delete.question', {returnObjects: true});
    if (!(await confirm({...question, destructive: true}))) return;
    const result = await deleteAccount(proof);
    if (!result.error) {
      dispatch(forgetSession());
      toast('success', t('profile.delete.done'));
    }
    return result;
  }

  const title = t('profile.delete.title');
  return (
    <ProofPage
      title={title}
      hint={t('profile.delete.hint')}
      action={{kind: 'danger', label: title}}
      onSubmit={remove}
    />
  );
}
