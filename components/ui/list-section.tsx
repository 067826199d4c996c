import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { LABEL_INSET, SPACING } from "@/libs/theme";

import { Card } from "./card";
import { Divider } from "./divider";
import { Text } from "./text";

interface ListSectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each pair of direct children. */
export function ListSection({ title, footer, children }: ListSectionProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <View style={styles.section}>
      {title ? (
        <Text role="heading" variant="label" color="secondary" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Card isPadded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider isInset />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer ? (
        <Text variant="detail" color="secondary" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { paddingHorizontal: LABEL_INSET, paddingTop: SPACING.sm },
  footer: { paddingHorizontal: LABEL_INSET, paddingBottom: SPACING.xs },
});
