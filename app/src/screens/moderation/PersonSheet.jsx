import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/ConfirmHost';
import {OptionsSheet} from '../../components/OptionsSheet';
import {toast} from '../../services/toasts';
import {useAddBlockMutation, useLiftBlockMutation} from '../../store/safetyApi';

export function PersonSheet({person, source, isBlocked, onReport, ...sheet}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [addBlock] = useAddBlockMutation();
  const [liftBlock] = useLiftBlockMutation();
  const name = person.displayName;

  async function block() {
    const isSure = await confirm({
      icon: 'ban',
      title: t('safety.block.title', {name}),
      message: t('safety.block.message'),
      action: t('safety.block.action'),
      destructive: true,
    });
    if (!isSure) return;
    const {error} = await addBlock(person.id);
    if (!error) toast('success', t('safety.block.done', {name}));
  }

  async function unblock() {
    const {error} = await liftBlock(person.id);
    if (!error) toast('success', t('safety.blocked.lifted', {name}));
  }

  const report = () => onReport({targetType: 'user', targetId: person.id, ...source});

  return (
    <OptionsSheet
      title={name}
      options={[
        {label: t('safety.report.action'), icon: 'flag-outline', onPress: report},
        isBlocked
          ? {label: t('safety.blocked.lift'), icon: 'ban-outline', onPress: unblock}
          : {
              label: t('safety.block.action'),
              icon: 'ban-outline',
              destructive: true,
              onPress: block,
            },
      ]}
      {...sheet}
    />
  );
}
