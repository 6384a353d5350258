import {use} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FilterContext} from './FilterContext';

export function ShowPlansButton({onPress}) {
  const {t} = useTranslation();
  const {plans, hasMore} = use(FilterContext).found;
  const count = plans.length;
  const outcome = (hasMore && 'showMore') || (count ? 'show' : 'none');
  return (
    <Button
      aria-live="polite"
      kind={outcome === 'none' ? 'outline' : 'solid'}
      label={t(`map.filters.${outcome}`, {count})}
      onPress={onPress}
    />
  );
}
