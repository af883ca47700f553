import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DiscardSheet, type DiscardSheetProps } from './DiscardSheet';

interface UnsavedChangesGuardProps extends Pick<DiscardSheetProps, 'title' | 'message'> {
  hasChanges: boolean;
}

/** While `hasChanges`, asks before any navigation removes the screen. */
export function UnsavedChangesGuard({
  hasChanges,
  ...textProps
}: UnsavedChangesGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === null) {
    return null;
  }
  return (
    <DiscardSheet
      {...textProps}
      onDiscard={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
