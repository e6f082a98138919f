import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {SPACING} from '../theme';
import {AppText} from './AppText';
import {Row} from './Row';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  children?: ReactNode;
}

export function SectionHeader({
  title,
  detail,
  children,
}: SectionHeaderProps): ReactElement {
  return (
    <Row isSpread style={styles.header}>
      <AppText
        role="heading"
        variant="titleSmall"
        color="onSurfaceVariant"
        style={children ? styles.titleBesideAction : null}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="titleSmall" color="onSurfaceVariant">
          {detail}
        </AppText>
      ) : null}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs},
  titleBesideAction: {paddingVertical: SPACING.md},
});
