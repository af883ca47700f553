import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import type { Invite } from '../../domain/sharing';
import { queryKeys } from '../../hooks/queryKeys';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useShowToast } from '../../hooks/useShowToast';
import { acceptInvite, endMembership, listMyInvites } from '../../services/sharing/team';
import { GAP } from '../../theme/metrics';

/** Empty until the invites load: the folder list works without the server. */
export function PendingInvites(): ReactElement {
  const { data: invites = [], refetch } = useServerQuery(queryKeys.invites, listMyInvites);
  return (
    <>
      {invites.map((invite) => (
        <InviteCard key={invite.id} invite={invite} onAnswered={() => refetch()} />
      ))}
    </>
  );
}

interface InviteCardProps {
  invite: Invite;
  /** Also called after a failure, because the owner may have cancelled the invite. */
  onAnswered: () => Promise<unknown>;
}

function InviteCard({ invite, onAnswered }: InviteCardProps): ReactElement {
  const { id, folderName, ownerName, ownerEmail } = invite;
  const { t } = useTranslation();
  const context = useServiceContext();
  const showToast = useShowToast();
  const acceptance = useGuardedMutation({
    mutationFn: () => acceptInvite(context, id),
    onSuccess: () => showToast(t('team.received.joined', { folderName })),
    onSettled: onAnswered,
  });
  const refusal = useGuardedMutation({
    mutationFn: () => endMembership(context, id),
    onSettled: onAnswered,
  });

  return (
    <Card role="group" aria-label={t('team.received.label', { folderName })}>
      <View style={styles.summary}>
        <IconTile icon={Users} size={44} />
        <View style={styles.flexible}>
          <Text variant="caption" color="textMuted">
            {t('team.received.title', { ownerName })}
          </Text>
          <Text variant="rowStrong">{folderName}</Text>
          <Text variant="caption" color="textMuted">
            {t('team.received.sender', { ownerEmail })}
          </Text>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="neutral"
          label={t('team.received.decline')}
          isDisabled={acceptance.isPending}
          isLoading={refusal.isPending}
          style={styles.flexible}
          onPress={refusal.mutate}
        />
        <Button
          isCompact
          label={t('team.received.accept')}
          isDisabled={refusal.isPending}
          isLoading={acceptance.isPending}
          style={styles.flexible}
          onPress={acceptance.mutate}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  buttons: { flexDirection: 'row', gap: 8 },
  flexible: { flex: 1 },
});
