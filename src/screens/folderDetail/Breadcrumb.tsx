import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Folder } from '../../domain/folders/folder';
import { useAppNavigation } from '../../navigation/routes';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

interface BreadcrumbProps {
  /** From the root down to the open folder. */
  path: Folder[];
}

export function Breadcrumb({ path }: BreadcrumbProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const openFolder = path.at(-1);

  return (
    <ScrollView
      ref={scrollRef}
      role="navigation"
      aria-label={t('folderDetail.breadcrumb')}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.segments}
      onContentSizeChange={() =>
        path.length > 1 && scrollRef.current?.scrollToEnd({ animated: false })
      }
    >
      <BreadcrumbLink
        label={t('folderList.title')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Jobs' })}
      />
      {path.map(({ id, name }) => (
        <Fragment key={id}>
          <Icon icon={ChevronRight} size={14} color="textMuted" />
          {id === openFolder?.id ? (
            <Text
              variant="caption"
              color="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.openFolder}
            >
              {name}
            </Text>
          ) : (
            <BreadcrumbLink
              label={name}
              onPress={() => navigation.popTo('FolderDetail', { folderId: id })}
            />
          )}
        </Fragment>
      ))}
    </ScrollView>
  );
}

interface BreadcrumbLinkProps {
  label: string;
  onPress: () => void;
}

function BreadcrumbLink({ label, onPress }: BreadcrumbLinkProps): ReactElement {
  return (
    <Touchable role="link" style={styles.link} onPress={onPress}>
      <Text
        variant="control"
        color="primary"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  segments: { flexGrow: 1, alignItems: 'center' },
  // The title repeats this name, so it takes only the width that the links leave.
  openFolder: { width: 48, flexGrow: 1, paddingLeft: 3 },
  link: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { maxWidth: 120, paddingHorizontal: 3 },
});
