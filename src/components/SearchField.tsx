import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useHasLargeText } from '../hooks/useHasLargeText';
import { GUTTER } from '../theme/metrics';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <TextField
      role="searchbox"
      label={label}
      isLabelHidden
      placeholder={hasLargeText ? t('common.search') : label}
      icon={Search}
      value={query}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.field}
      onChangeText={onChange}
      trailing={
        query !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: GUTTER, marginBottom: 6 },
});
