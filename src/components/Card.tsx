import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { GAP, RADII } from '../theme/metrics';
import { Divider } from './Divider';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...viewProps} />;
}

/** A card without padding that puts a divider between its rows. */
export function ListCard({ style, children, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: { borderRadius: RADII.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  padded: { gap: GAP, padding: 14 },
}));
