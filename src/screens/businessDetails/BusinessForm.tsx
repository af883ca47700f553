import { attempt } from 'es-toolkit';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { type ComponentProps, type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { Button } from '../../components/Button';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { UnsavedChangesGuard } from '../../components/sheets/UnsavedChangesGuard';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import {
  BUSINESS_TEXT_FIELDS,
  type BusinessDetails,
  type BusinessText,
  type BusinessTextField,
  parseBusinessField,
} from '../../domain/account/business';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useActor } from '../../hooks/useSession';
import { useShowToast } from '../../hooks/useShowToast';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { saveBusinessText } from '../../services/business/businessDetails';
import { LetterheadCard } from './LetterheadCard';

const INPUT_PROPS: Record<BusinessTextField, Partial<ComponentProps<typeof TextField>>> = {
  name: { icon: BriefcaseBusiness, autoComplete: 'organization', autoCapitalize: 'words' },
  phone: { icon: Phone, autoComplete: 'tel', inputMode: 'tel' },
  email: { icon: Mail, autoComplete: 'email', inputMode: 'email', autoCapitalize: 'none' },
};

interface BusinessFormProps {
  details: BusinessDetails;
}

export function BusinessForm({ details }: BusinessFormProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const showToast = useShowToast();
  const { isSignedIn } = useActor();
  // Holds only the edited fields, so the others follow a change that arrives from the server.
  const [edits, setEdits] = useState<Partial<BusinessText>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inputs = useRef<Partial<Record<BusinessTextField, TextInput | null>>>({});
  const values = { ...details, ...edits };

  const saving = useGuardedMutation({
    mutationFn: () => saveBusinessText(context, edits),
    onSuccess: () => showToast(t('businessDetails.saved')),
  });
  const hasChanges = BUSINESS_TEXT_FIELDS.some((field) => values[field] !== details[field]);
  useGoBackWhen(saving.isSuccess);

  function findErrorMessage(field: BusinessTextField): string | null {
    const [error] = attempt(() => parseBusinessField(field, values[field]));
    return error === null ? null : getErrorMessage(t, error);
  }

  function submitForm(): void {
    setIsSubmitted(true);
    const invalidField = BUSINESS_TEXT_FIELDS.find((field) => findErrorMessage(field) !== null);
    if (invalidField === undefined) {
      saving.mutate();
    } else {
      inputs.current[invalidField]?.focus();
    }
  }

  return (
    <ScreenScrollView
      footer={<Button label={t('common.save')} isLoading={saving.isPending} onPress={submitForm} />}
    >
      <LetterheadCard details={values} />
      {BUSINESS_TEXT_FIELDS.map((field) => (
        <TextField
          key={field}
          ref={(input) => {
            inputs.current[field] = input;
          }}
          {...INPUT_PROPS[field]}
          label={t(`businessDetails.fields.${field}`)}
          value={values[field]}
          error={isSubmitted ? findErrorMessage(field) : null}
          autoCorrect={false}
          onChangeText={(text) => setEdits((current) => ({ ...current, [field]: text }))}
        />
      ))}
      <Text variant="caption" color="textMuted" style={styles.explanation}>
        {t(`businessDetails.explanation.${isSignedIn ? 'signedIn' : 'signedOut'}`)}
      </Text>
      <UnsavedChangesGuard hasChanges={hasChanges && !saving.isSuccess} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: 4 },
});
