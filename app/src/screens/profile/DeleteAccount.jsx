import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {useDeleteAccountMutation} from '../../store/accountApi';
import {selectUser} from '../../store/session';
import {useConfirmDeparture} from '../moderation/useConfirmDeparture';
import {ProofPage} from './ProofPage';

export function DeleteAccount() {
  const {t} = useTranslation();
  const {email, hasProfile} = useSelector(selectUser);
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
      onSubmit={remove}>
      <Banner
        tone={hasProfile ? 'info' : 'warning'}
        icon="person-outline"
        text={t(hasProfile ? 'profile.delete.account' : 'profile.delete.noProfile', {email})}
      />
    </ProofPage>
  );
}
