import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import type { ShareLink } from '../../domain/sharing';
import { useFormatters } from '../../hooks/useFormatters';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useShowToast } from '../../hooks/useShowToast';
import { revokeLink } from '../../services/sharing/links';
import { describeExpiry } from './describeExpiry';

interface LinkRowProps {
  link: ShareLink;
  onRevoked: () => Promise<unknown>;
}

export function LinkRow({ link, onRevoked }: LinkRowProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { clipboard, clock, shareSheet } = context.platform;
  const formatters = useFormatters();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const sharing = useGuardedMutation({ mutationFn: () => shareSheet.shareText(link.url) });
  const revocation = useGuardedMutation({
    mutationFn: () => revokeLink(context, link.id),
    async onSuccess() {
      await onRevoked();
      setIsConfirming(false);
      showToast(t('team.revoke.done'));
    },
  });
  const expiry = describeExpiry(t, formatters, link.expiresAt, clock.getTime());

  function copyLink(): void {
    clipboard.copyText(link.url);
    showToast(t('team.links.copied'));
  }

  return (
    <View role="group" aria-label={expiry}>
      <ListRow
        icon={Link}
        title={expiry}
        subtitle={t('team.links.createdAt', {
          day: formatters.formatDay(link.createdAt),
          time: formatters.formatTime(link.createdAt),
        })}
      />
      <View style={styles.actions}>
        <Button
          isCompact
          variant="soft"
          icon={Share}
          label={t('team.links.send')}
          style={styles.action}
          onPress={sharing.mutate}
        />
        <Button
          isCompact
          variant="soft"
          icon={Copy}
          label={t('team.links.copy')}
          style={styles.action}
          onPress={copyLink}
        />
        <Button
          variant="dangerLink"
          label={t('team.revoke.action')}
          style={styles.action}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <ConfirmSheet
          title={t('team.revoke.title')}
          message={t('team.revoke.message')}
          confirmLabel={t('team.revoke.action')}
          isDestructive
          isLoading={revocation.isPending}
          onConfirm={revocation.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: 14, paddingTop: 0 },
  action: { flexGrow: 1, paddingHorizontal: 8 },
});
