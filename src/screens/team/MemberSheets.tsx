import { useQueryClient } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import Send from 'lucide-react-native/icons/send';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { OptionSheet, type SheetOption } from '../../components/sheets/OptionSheet';
import { getMemberName, type Member } from '../../domain/sharing';
import { MEMBERS_KEY } from '../../hooks/queryKeys';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useShowToast } from '../../hooks/useShowToast';
import { endAllMemberships, endMembership, inviteMembers } from '../../services/sharing/team';

type RemovalScope = 'folder' | 'allFolders';

interface MemberSheetsProps {
  member: Member;
  membershipId: string;
  folderCount: number;
  /** Set when the membership belongs to a folder above the open one. */
  ancestorName: string | null;
  isMenuOpen: boolean;
  onMenuClose: () => void;
}

/** The owner's menu for one member, and the confirmation of a removal. */
export function MemberSheets({
  member,
  membershipId,
  folderCount,
  ancestorName,
  isMenuOpen,
  onMenuClose,
}: MemberSheetsProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const [scopeToConfirm, setScopeToConfirm] = useState<RemovalScope | null>(null);
  const name = getMemberName(member);
  const isPending = member.status === 'pending';

  const removal = useGuardedMutation({
    mutationFn: (scope: RemovalScope) =>
      scope === 'folder'
        ? endMembership(context, membershipId)
        : endAllMemberships(context, membershipId),
    onSuccess(_result, scope) {
      setScopeToConfirm(null);
      showToast(
        isPending && scope === 'folder'
          ? t('team.invite.cancelled')
          : t('team.remove.done', { name }),
      );
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: [MEMBERS_KEY] }),
  });
  const resend = useGuardedMutation({
    async mutationFn() {
      const [result] = await inviteMembers(context, member.folderId, member.email);
      if (result?.error) {
        throw result.error;
      }
    },
    onSuccess: () => showToast(t('team.invite.sent', { count: 1 })),
  });

  const resendOption = { icon: Send, title: t('team.invite.resend'), onPress: resend.mutate };
  const removeOption: SheetOption = {
    icon: UserMinus,
    tone: 'danger',
    title: t(isPending ? 'team.invite.cancel' : 'team.remove.action'),
    disabledReason:
      ancestorName === null ? null : t('team.remove.inherited', { folderName: ancestorName }),
    onPress: () => (isPending ? removal.mutate('folder') : setScopeToConfirm('folder')),
  };
  const removeAllOption: SheetOption = {
    icon: UserX,
    tone: 'danger',
    title: t('team.removeAll.action'),
    subtitle: t('account.folderCount', { count: folderCount }),
    onPress: () => setScopeToConfirm('allFolders'),
  };
  const textKey = scopeToConfirm === 'folder' ? 'remove' : 'removeAll';

  return (
    <>
      {isMenuOpen && (
        <OptionSheet
          title={name}
          subtitle={name === member.email ? undefined : member.email}
          options={compact([
            isPending && resendOption,
            removeOption,
            folderCount > 1 && removeAllOption,
          ])}
          onClose={onMenuClose}
        />
      )}
      {scopeToConfirm !== null && (
        <ConfirmSheet
          title={t(`team.${textKey}.title`, { name })}
          message={t(`team.${textKey}.message`)}
          confirmLabel={t('team.remove.confirm')}
          isDestructive
          isLoading={removal.isPending}
          onConfirm={() => removal.mutate(scopeToConfirm)}
          onClose={() => setScopeToConfirm(null)}
        />
      )}
    </>
  );
}
