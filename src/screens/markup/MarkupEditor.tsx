import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { MediaHeader } from '../../components/photo/MediaHeader';
import { SizedArea } from '../../components/photo/SizedArea';
import { UnsavedChangesGuard } from '../../components/sheets/UnsavedChangesGuard';
import { useBottomInsets } from '../../components/useBottomInsets';
import { fitSize } from '../../domain/geometry';
import {
  type MarkupColor,
  type MarkupShape,
  MAX_MARKUP_SHAPE_COUNT,
} from '../../domain/photos/markup';
import type { MarkupTool } from '../../domain/photos/markupPaths';
import type { Photo } from '../../domain/photos/photo';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useShowToast } from '../../hooks/useShowToast';
import { useAppNavigation } from '../../navigation/routes';
import { setPhotoMarkup } from '../../services/library/editPhotos';
import { GUTTER } from '../../theme/metrics';
import { MarkupCanvas } from './MarkupCanvas';
import { ColorPicker, ToolPicker } from './MarkupPickers';
import { useMarkupDraft } from './useMarkupDraft';

interface MarkupEditorProps {
  photo: Photo;
}

export function MarkupEditor({ photo }: MarkupEditorProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const { edgeInset } = useBottomInsets();
  const [tool, setTool] = useState<MarkupTool>('arrow');
  const [color, setColor] = useState<MarkupColor>('red');
  const { shapes, hasChanges, canUndo, setShapes, undoChange } = useMarkupDraft(photo.markup);
  const saving = useGuardedMutation({
    mutationFn: () => setPhotoMarkup(context, photo.id, shapes),
  });

  useGoBackWhen(saving.isSuccess);

  function addShape(shape: MarkupShape): void {
    if (shapes.length < MAX_MARKUP_SHAPE_COUNT) {
      setShapes([...shapes, shape]);
    } else {
      showToast(t('markup.limit', { maxCount: MAX_MARKUP_SHAPE_COUNT }), 'warning');
    }
  }

  return (
    <>
      <MediaHeader
        title={t('markup.title')}
        subtitle={t('markup.subtitle')}
        exitKind="close"
        onExit={navigation.goBack}
      >
        <IconButton
          variant="media"
          icon={Undo2}
          label={t('markup.undo')}
          isDisabled={!canUndo}
          onPress={undoChange}
        />
      </MediaHeader>
      <SizedArea>
        {(bounds) => (
          <MarkupCanvas
            photo={photo}
            size={fitSize(photo, bounds)}
            shapes={shapes}
            tool={tool}
            color={color}
            onDraw={addShape}
          />
        )}
      </SizedArea>
      <View style={[styles.controls, { paddingBottom: edgeInset }]}>
        <ColorPicker value={color} onChange={setColor} />
        <ToolPicker value={tool} onChange={setTool} />
        <View style={styles.buttons}>
          <Button
            variant="neutral"
            label={t('markup.clear')}
            isDisabled={shapes.length === 0}
            style={styles.clear}
            onPress={() => setShapes([])}
          />
          <Button
            label={t('common.save')}
            isLoading={saving.isPending}
            style={styles.save}
            onPress={hasChanges ? saving.mutate : navigation.goBack}
          />
        </View>
      </View>
      <UnsavedChangesGuard
        hasChanges={hasChanges && !saving.isSuccess}
        title={t('markup.discard.title')}
        message={t('markup.discard.message')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 8 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingTop: 4 },
  clear: { flexGrow: 1 },
  save: { flexGrow: 8 },
});
