import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useMark } from '../../hooks/library/useMark';
import { haptics } from '../common/haptics';
import { IconButton } from '../common/IconButton';

interface FavouriteButtonProps extends Pick<ComponentProps<typeof IconButton>, 'variant'> {
  kind: 'favouriteExercises' | 'favouriteSpecials';
  id: string;
  /** The item's title, for screen readers. */
  name: string;
}

export function FavouriteButton({ kind, id, name, variant }: FavouriteButtonProps) {
  const { t } = useTranslation();
  const [favourite, setFavourite] = useMark(kind, id);
  return (
    <IconButton
      icon={favourite ? 'heart' : 'heart-outline'}
      label={t(favourite ? 'classes.favourite.remove' : 'classes.favourite.add', { name })}
      color="accent"
      variant={variant}
      onPress={() => {
        haptics.select();
        setFavourite(!favourite);
      }}
    />
  );
}
