import {useTranslation} from 'react-i18next';
import {copyText} from '../services/clipboard';
import {toast, toastRefusal} from '../services/toasts';
import {Button} from './Button';
import {Field} from './Field';
import {Sheet} from './Sheet';
import {Text} from './Text';

export function ShareSheet({visible, link, onClose}) {
  const {t} = useTranslation();

  async function copy() {
    try {
      await copyText(link.url);
      toast('success', t('share.copied'));
      onClose();
    } catch {
      toast('error', t('share.notCopied'));
    }
  }

  async function send() {
    try {
      await navigator.share(link);
      onClose();
    } catch ({name}) {
      if (name !== 'AbortError') toastRefusal({code: 'share_unavailable'});
    }
  }

  return (
    <Sheet visible={visible} title={t('share.title')} onClose={onClose}>
      <Text color="muted">{link.text}</Text>
      <Field label={t('share.link')} value={link.url} readOnly selectTextOnFocus />
      <Button icon="copy-outline" label={t('share.copy')} onPress={copy} />
      {navigator.share && (
        <Button kind="outline" icon="share-social-outline" label={t('share.send')} onPress={send} />
      )}
    </Sheet>
  );
}
