import {useTranslation} from 'react-i18next';
import {useDeleteAccountMutation} from '../../store/accountApi';
import {useConfirmDeparture} from '../moderation/useConfirmDeparture';
import {ProofPage} from './ProofPage';

export function DeleteAccount() {
  const {t} = useTranslation();
  const confirmDeparture = useConfirmDeparture();
  const [deleteAccount] = useDeleteAccountMutation();

  async function remove(proof) {
    const question = t('profile.delete.question', {returnObjects: true});
    if (await confirmDeparture('/me', question)) return deleteAccount(proof);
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
