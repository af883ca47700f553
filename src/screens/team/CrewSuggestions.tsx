import { uniqBy } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { getMemberName, type Member } from '../../domain/sharing';

const MAX_SUGGESTION_COUNT = 8;

interface CrewSuggestionsProps {
  /** One person can have several memberships. */
  memberships: Member[];
  /** An added person's button stays, so that no other button moves under a second tap. */
  addedEmails: string[];
  onSelect: (email: string) => void;
}

export function CrewSuggestions({
  memberships,
  addedEmails,
  onSelect,
}: CrewSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  // Only an accepted membership has the person's name.
  const activeMemberships = memberships.filter(({ status }) => status === 'active');
  const people = uniqBy([...activeMemberships, ...memberships], ({ email }) => email);

  if (people.length === 0) {
    return null;
  }
  return (
    <>
      <Text variant="caption" color="textMuted">
        {t('team.invite.suggestions')}
      </Text>
      <View style={styles.buttons}>
        {people.slice(0, MAX_SUGGESTION_COUNT).map((person) => (
          <Button
            key={person.email}
            isCompact
            variant="soft"
            icon={addedEmails.includes(person.email) ? Check : Plus}
            isDisabled={addedEmails.includes(person.email)}
            label={getMemberName(person)}
            aria-label={t('team.invite.add', { name: getMemberName(person) })}
            style={styles.button}
            onPress={() => onSelect(person.email)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { maxWidth: '100%' },
});
