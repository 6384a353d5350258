import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {toast} from '../services/toasts';
import {Button} from './Button';
import {Field} from './Field';
import {Sheet} from './Sheet';
import {Text} from './Text';

export function ShareSheet({visible, link, onClose}) {
  const {t} = useTranslation();
  const wasCopied = useRef(false);

  async function copy() {
    try {
      await navigator.clipboard.writeText(link.url);
      wasCopied.current = true;
      onClose();
    } catch {
      // A browser may refuse, and has no clipboard at all without https.
      toast('error', t('share.notCopied'));
    }
  }

  // A toast raised any sooner would leave with the sheet.
  function confirmCopy() {
    if (wasCopied.current) toast('success', t('share.copied'));
    wasCopied.current = false;
  }

  async function send() {
    try {
      await navigator.share(link);
      onClose();
    } catch ({name}) {
      if (name !== 'AbortError') toast('error', t('refusals.share_unavailable'));
    }
  }

  return (
    <Sheet visible={visible} title={t('share.title')} onClose={onClose} onClosed={confirmCopy}>
      <Text color="muted">{link.text}</Text>
      <Field label={t('share.link')} value={link.url} readOnly selectTextOnFocus />
      <Button icon="copy-outline" label={t('share.copy')} onPress={copy} />
      {navigator.share && (
        <Button kind="outline" icon="share-social-outline" label={t('share.send')} onPress={send} />
      )}
    </Sheet>
  );
}
