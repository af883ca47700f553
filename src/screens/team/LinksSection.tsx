import { useQuery } from '@tanstack/react-query';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Link from 'lucide-react-native/icons/link';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { LINK_LIFETIMES_IN_DAYS, type LinkLifetimeInDays } from '../../domain/sharing';
import { queryKeys } from '../../hooks/queryKeys';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useShowToast } from '../../hooks/useShowToast';
import { countPhotosMissingFromLinks, createLink, listLinks } from '../../services/sharing/links';
import { LinkRow } from './LinkRow';

interface LinksSectionProps {
  folderId: string;
}

export function LinksSection({ folderId }: LinksSectionProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const showToast = useShowToast();
  const [lifetime, setLifetime] = useState<LinkLifetimeInDays>(LINK_LIFETIMES_IN_DAYS[0]);
  const links = useServerQuery(queryKeys.links(folderId), () => listLinks(context, folderId));
  const { data: missingCount = 0 } = useQuery({
    queryKey: queryKeys.photosMissingFromLinks(folderId),
    queryFn: () => countPhotosMissingFromLinks(context, folderId),
  });
  const creation = useGuardedMutation({
    mutationFn: () => createLink(context, folderId, lifetime),
    async onSuccess() {
      await links.refetch();
      showToast(t('team.links.created'));
    },
  });

  return (
    <>
      <SectionHeader title={t('team.links.title')} />
      <Card>
        <Text variant="caption" color="textMuted">
          {t('team.links.explanation')}
        </Text>
        {missingCount > 0 && (
          <Banner
            icon={CloudUpload}
            tone="warning"
            title={t('team.links.notUploaded', { count: missingCount })}
            message={t('team.links.notUploadedMessage')}
          />
        )}
        <SegmentedControl
          label={t('team.links.lifetime')}
          segments={LINK_LIFETIMES_IN_DAYS.map((days) => ({
            value: days,
            label:
              days === null ? t('team.links.neverExpires') : t('team.links.days', { count: days }),
          }))}
          value={lifetime}
          onChange={setLifetime}
        />
        <Button
          isCompact
          variant="soft"
          icon={Link}
          label={t('team.links.create')}
          isLoading={creation.isPending}
          onPress={creation.mutate}
        />
      </Card>
      {links.isPending && <Skeleton rowCount={1} rowHeight={58} />}
      {links.isLoadingError && <ErrorBanner error={links.error} onRetry={links.refetch} />}
      {links.data !== undefined && links.data.length > 0 && (
        <ListCard>
          {links.data.map((link) => (
            <LinkRow key={link.id} link={link} onRevoked={() => links.refetch()} />
          ))}
        </ListCard>
      )}
    </>
  );
}
