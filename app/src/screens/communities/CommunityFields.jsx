import {CATEGORIES, VISIBILITIES} from '@local-plans/core/choices';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {CategoryChip} from '../../components/CategoryChip';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {Field} from '../../components/Field';
import {Scroll} from '../../components/Scroll';
import {Text} from '../../components/Text';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {usePhotoUpload} from '../../hooks/usePhotoUpload';
import {CoverField} from './CoverField';
import {useCommunityForm} from './useCommunityForm';

const VISIBILITY_ICONS = {public: 'earth-outline', approval: 'lock-closed-outline'};

export function CommunityFields({saved}) {
  const {t} = useTranslation();
  const form = useCommunityForm(saved);
  const {pick, uploading} = usePhotoUpload(url => form.set('coverUrl', url));
  useDiscardGuard({...form, uploading});
  const {category, coverUrl, visibility} = form.values;
  const optional = {multiline: true, aside: t('common.optional')};

  return (
    <Scroll>
      <Field label={t('communities.form.name')} {...form.field('name', {next: 'description'})} />
      <ChipGroup label={t('communities.form.category')} error={form.errorOf('category')}>
        {CATEGORIES.map(choice => (
          <CategoryChip
            key={choice}
            category={choice}
            on={choice === category}
            onPress={() => form.set('category', choice)}
          />
        ))}
      </ChipGroup>
      <Field
        label={t('communities.form.description')}
        {...optional}
        {...form.field('description')}
      />
      <Field label={t('communities.detail.rules')} {...optional} {...form.field('rules')} />
      <CoverField
        url={coverUrl}
        uploading={uploading}
        error={form.errorOf('coverUrl')}
        onPick={pick}
        onRemove={() => form.set('coverUrl', null)}
      />
      <ChipGroup label={t('communities.form.visibility')}>
        {VISIBILITIES.map(choice => (
          <Chip
            key={choice}
            icon={VISIBILITY_ICONS[choice]}
            label={t(`communities.form.${choice}`)}
            on={choice === visibility}
            onPress={() => form.set('visibility', choice)}
          />
        ))}
      </ChipGroup>
      <Text variant="caption" color="muted">
        {t(`communities.form.${visibility}Hint`)}
      </Text>
      {visibility === 'public' && saved.pendingCount > 0 && (
        <Banner icon="people-outline" text={t('communities.form.approvesWaiting')} />
      )}
      <Button
        label={t(saved.id ? 'common.save' : 'communities.create')}
        busy={form.isSubmitting}
        disabled={Boolean(uploading)}
        onPress={form.submit}
      />
    </Scroll>
  );
}
