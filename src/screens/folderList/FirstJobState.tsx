import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useActor } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import { BeforeAfterIllustration } from './BeforeAfterIllustration';

/** About the part of the screen between the header and the tab bar. */
const HEIGHT_FRACTION = 0.68;

interface FirstJobStateProps {
  onCreate: () => void;
}

export function FirstJobState({ onCreate }: FirstJobStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isSignedIn } = useActor();
  const { height } = useSafeAreaFrame();

  return (
    <View style={{ minHeight: height * HEIGHT_FRACTION }}>
      <EmptyState
        illustration={<BeforeAfterIllustration />}
        title={t('folderList.empty.title')}
        message={t(isSignedIn ? 'folderList.empty.signedInMessage' : 'folderList.empty.message')}
      >
        <Button icon={Plus} label={t('folders.new.job.title')} onPress={onCreate} />
        {!isSignedIn && (
          <Button
            variant="link"
            label={t('folderList.empty.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </EmptyState>
    </View>
  );
}
