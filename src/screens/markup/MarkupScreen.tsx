import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MediaHeader } from '../../components/photo/MediaHeader';
import { PhotoPlaceholder } from '../../components/photo/PhotoPlaceholder';
import { Screen } from '../../components/Screen';
import { usePhotos } from '../../hooks/usePhotos';
import type { ScreenProps } from '../../navigation/routes';
import { MarkupEditor } from './MarkupEditor';

export function MarkupScreen({ navigation, route }: ScreenProps<'Markup'>): ReactElement {
  const { t } = useTranslation();
  const { data: photos, error, refetch } = usePhotos([route.params.photoId]);
  const photo = photos?.[0];

  if (photo !== undefined) {
    return (
      <Screen>
        <MarkupEditor photo={photo} />
      </Screen>
    );
  }
  return (
    <Screen>
      <MediaHeader title={t('markup.title')} exitKind="close" onExit={navigation.goBack} />
      {photos === undefined ? (
        <PhotoPlaceholder error={error} onRetry={refetch} />
      ) : (
        <EmptyState
          icon={ImageOff}
          title={t('markup.missing.title')}
          message={t('markup.missing.message')}
        >
          <Button label={t('markup.missing.action')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
