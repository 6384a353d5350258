import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/ConfirmHost';
import {linksIn, openLink} from '../../components/LinkedText';
import {OptionsSheet} from '../../components/OptionsSheet';
import {copyText} from '../../services/clipboard';
import {toast} from '../../services/toasts';
import {useEraseMessageMutation} from '../../store/chatApi';
import {useSafety} from '../moderation/SafetyHost';

/** Copy and its links for all, Report for someone else's message, and Delete for its author or an admin. */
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

  const copy = () =>
    copyText(message.text).then(
      () => toast('success', t('chat.copied')),
      () => toast('error', t('chat.notCopied')),
    );

  const options = [
    {label: t('chat.copy'), icon: 'copy-outline', onPress: copy},
    // A phone's screen reader cannot reach a link inside the message's own button.
    ...linksIn(message?.text ?? '').map(({value, href}) => ({
      label: value,
      icon: 'open-outline',
      onPress: () => openLink(href),
    })),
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
