import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {SPACING} from '../theme';
import {AppIcon} from './AppIcon';
import {AppText} from './AppText';
import {Row} from './Row';

export function FieldError({message}: {message: string}): ReactElement {
  useAnnouncement(message);
  return (
    <Row gap="sm" accessible role="alert" style={styles.error}>
      <AppIcon name="alert-circle" size={18} color="error" />
      <AppText variant="titleSmall" color="error">
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  error: {marginTop: SPACING.sm},
});
