import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { Folder } from '../../domain/folders/folder';
import { isFolderOwner } from '../../domain/permissions';
import { getMemberName, type Member } from '../../domain/sharing';
import { useFolderTree } from '../../hooks/useFolderTree';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useActor } from '../../hooks/useSession';
import { MemberSheets } from './MemberSheets';

const TONES = {
  owner: { avatar: 'primary', badge: 'primary' },
  crew: { avatar: 'success', badge: 'neutral' },
  pending: { avatar: 'neutral', badge: 'warning' },
} as const;

interface MemberRowProps {
  folder: Folder;
  member: Member;
  /** How many of the user's own folders this person is in or invited to. */
  folderCount: number;
}

export function MemberRow({ folder, member, folderCount }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const actor = useActor();
  const { data: tree } = useFolderTree();
  const hasLargeText = useHasLargeText();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  // The zero-width space makes a long address wrap before its domain.
  const name = getMemberName(member).replace('@', '\u200b@');
  const isPending = member.status === 'pending';
  const category = isPending ? 'pending' : member.role;
  const editableId = isFolderOwner(actor, folder) ? member.id : null;
  const ancestorName =
    member.folderId === folder.id ? null : (tree?.foldersById.get(member.folderId)?.name ?? '');
  const dateText = t(isPending ? 'team.members.invited' : 'team.members.joined', {
    day: formatDay(member.joinedAt ?? member.createdAt),
  });
  const badge = <Badge tone={TONES[category].badge} label={t(`team.members.${category}`)} />;

  return (
    <>
      <ListRow
        leading={
          !hasLargeText && (
            <Avatar
              name={member.displayName ?? ''}
              tone={TONES[category].avatar}
              fallbackIcon={Mail}
            />
          )
        }
        title={member.userId === actor.userId ? t('team.members.self', { name }) : name}
        subtitle={
          ancestorName === null
            ? dateText
            : `${dateText} · ${t('team.members.inherited', { folderName: ancestorName })}`
        }
        trailing={
          <View style={[styles.trailing, editableId !== null && styles.withMenu]}>
            {!hasLargeText && badge}
            {editableId !== null && <Icon icon={EllipsisVertical} size={18} color="textMuted" />}
          </View>
        }
        onPress={editableId === null ? undefined : () => setIsMenuOpen(true)}
      >
        {hasLargeText && <View style={styles.badgeLine}>{badge}</View>}
      </ListRow>
      {editableId !== null && (
        <MemberSheets
          member={member}
          membershipId={editableId}
          folderCount={folderCount}
          ancestorName={ancestorName}
          isMenuOpen={isMenuOpen}
          onMenuClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  badgeLine: { flexDirection: 'row', marginTop: 4 },
  withMenu: { marginRight: -6 },
});
