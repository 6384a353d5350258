import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/ConfirmHost';
import {OptionsSheet} from '../../components/OptionsSheet';
import {useEraseMessageMutation} from '../../store/chatApi';
import {useSafety} from '../moderation/SafetyHost';

/** Report for someone else's message, and Delete for its author or an admin. */
export function MessageOptions({visible, message, isMine, isAdmin, onClose, onDeleted}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {report} = useSafety();
  const [eraseMessage] = useEraseMessageMutation();

  async function erase() {
    const question = t('chat.confirmDelete', {returnObjects: true});
    if (!(await confirm({...question, action: t('common.delete'), destructive: true}))) return;
    const {error} = await eraseMessage(message.id);
    if (!error) onDeleted();
  }

  const options = [
    !isMine && {
      label: t('safety.report.action'),
      icon: 'flag-outline',
      onPress: () => report({targetType: 'message', targetId: message.id}),
    },
    (isMine || isAdmin) && {
      label: t('common.delete'),
      icon: 'trash-outline',
      destructive: true,
      onPress: erase,
    },
  ];
  return <OptionsSheet title={t('chat.message')} {...{visible, options, onClose}} />;
}
