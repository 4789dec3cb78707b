import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import type { ControlsProps } from './types';
import { useViewerCommands } from './useViewerCommands';

export function WalkButtons({ variant, ...props }: ControlsProps & { variant: 'floating' | 'tonal' }) {
  const { t } = useTranslation();
  const { chooseFloor, chooseMaterials } = useViewerCommands(props);
  return (
    <>
      <IconButton {...chooseMaterials} variant={variant} />
      {props.content.floors.length > 1 && (
        <IconButton {...chooseFloor} label={t('viewer.floors.title')} variant={variant} />
      )}
    </>
  );
}
