import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {OptionsSheet} from '../../../components/OptionsSheet';
import {categoryLooks} from '../../../theme';
import {ChoiceField} from './ChoiceField';

export function CommunityField({form, communities}) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const chosen = communities.find(({id}) => id === form.values.communityId);
  const look = chosen && categoryLooks[chosen.category];

  function choose({id, category}) {
    const isOwnChoice = form.values.category !== chosen?.category;
    form.merge({communityId: id, ...(!isOwnChoice && {category})});
  }

  return (
    <>
      <ChoiceField
        label={t('planForm.community')}
        value={chosen?.name}
        placeholder={t('planForm.chooseCommunity')}
        icon={look?.icon ?? 'people-outline'}
        iconColor={look?.color}
        error={form.errorOf('communityId')}
        onPress={() => setOpen(true)}
      />
      <OptionsSheet
        visible={isOpen}
        title={t('planForm.chooseCommunity')}
        options={communities.map(community => ({
          label: community.name,
          icon: categoryLooks[community.category].icon,
          onPress: () => choose(community),
        }))}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
