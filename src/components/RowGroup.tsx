import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its children. Each row sets its own padding. */
export const RowGroup = ({ style, children, ...props }: ViewProps) => (
  <Card {...props} style={[styles.group, style]}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
  </Card>
);

const styles = StyleSheet.create({
  group: { padding: 0 },
});
