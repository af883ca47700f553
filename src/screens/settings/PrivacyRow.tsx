import EyeOff from 'lucide-react-native/icons/eye-off';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconList } from '../../components/IconList';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheets/Sheet';

export function PrivacyRow(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function closeSheet(): void {
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={ShieldCheck}
        tone="neutral"
        title={t('settings.privacy.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('settings.privacy.title')}
          footer={<Button variant="neutral" label={t('common.done')} onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <IconList
            items={[
              { icon: EyeOff, text: t('settings.privacy.gallery') },
              { icon: Server, text: t('settings.privacy.server') },
              { icon: MapPin, text: t('settings.privacy.location') },
              { icon: Link, text: t('settings.privacy.links') },
            ]}
          />
        </Sheet>
      )}
    </>
  );
}
