import { useQueryClient } from '@tanstack/react-query';
import Send from 'lucide-react-native/icons/send';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { OptionSheet, type SheetOption } from '../../components/sheets/OptionSheet';
import { getMemberName, type Member } from '../../domain/sharing';
import { queryKeys } from '../../hooks/queryKeys';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useShowToast } from '../../hooks/useShowToast';
import { endMembership, inviteMembers } from '../../services/sharing/team';

interface MemberSheetsProps {
  member: Member;
  membershipId: string;
  /** Set when the membership belongs to a folder above the open one. */
  ancestorName: string | null;
  isMenuOpen: boolean;
  onMenuClose: () => void;
}

/** The owner's menu for one member, and the confirmation of a removal. */
export function MemberSheets({
  member,
  membershipId,
  ancestorName,
  isMenuOpen,
  onMenuClose,
}: MemberSheetsProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = getMemberName(member);
  const isPending = member.status === 'pending';

  const removal = useGuardedMutation({
    mutationFn: () => endMembership(context, membershipId),
    onSuccess() {
      setIsConfirming(false);
      showToast(isPending ? t('team.invite.cancelled') : t('team.remove.done', { name }));
    },
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.members(member.folderId) }),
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
    onPress: isPending ? removal.mutate : () => setIsConfirming(true),
  };

  return (
    <>
      {isMenuOpen && (
        <OptionSheet
          title={name}
          subtitle={name === member.email ? undefined : member.email}
          options={isPending ? [resendOption, removeOption] : [removeOption]}
          onClose={onMenuClose}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('team.remove.title', { name })}
          message={t('team.remove.message')}
          confirmLabel={t('team.remove.confirm')}
          isDestructive
          isLoading={removal.isPending}
          onConfirm={removal.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
