import {NO_FILTER} from '@local-plans/core/planFilter';
import {use} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {countChoices} from './filterChoices';
import {FilterContext} from './FilterContext';

export function ClearFilterButton() {
  const {t} = useTranslation();
  const {filter, setFilter} = use(FilterContext);
  return (
    <Button
      kind="text"
      label={t('map.filters.clear')}
      disabled={!countChoices(filter)}
      onPress={() => setFilter(NO_FILTER)}
    />
  );
}
