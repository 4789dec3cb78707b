import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { RowContent } from '@/components/common/RowContent';
import { useFormatters, useLanguage } from '@/components/hooks/useFormatters';
import { getJoineryStyle } from '@/content/joinery';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { sheetOpened } from '@/services/redux/sheetSlice';
import { JoineryThumbnail } from './JoineryThumbnail';

/** Shows the style that a tap on a wall will add. */
export function OpeningToolPanel() {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { formatSize } = useFormatters();
  const style = getJoineryStyle(useAppSelector((state) => state.editor.joineryStyleId));
  return (
    <RowContent
      leading={<JoineryThumbnail styleId={style.id} />}
      title={style.names[language]}
      titleVariant="title"
      subtitle={formatSize(style.defaultWidth, style.defaultHeight)}
      trailing={
        <Button
          isSmall
          variant="secondary"
          icon="swap-horizontal"
          label={t('editor.opening.style')}
          onPress={() => dispatch(sheetOpened({ key: 'joinery' }))}
        />
      }
    />
  );
}
