import {useTranslation} from 'react-i18next';
import {categoryLooks} from '../theme';
import {Chip} from './Chip';

export function CategoryChip({category, ...props}) {
  const {t} = useTranslation();
  const {icon, color} = categoryLooks[category];
  return (
    <Chip label={t(`common.categories.${category}`)} icon={icon} iconColor={color} {...props} />
  );
}
