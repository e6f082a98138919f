import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {formatGroupList, formatSettingGroup} from '../format/settings';
import type {SettingsWrite} from '../hooks/useApplySettings';
import {useIsLinkUp} from '../hooks/useLight';
import {RADII, SPACING} from '../theme';
import {NoticeBanner} from './NoticeBanner';

interface WriteFailureNoticeProps {
  lightId: string;
  write: SettingsWrite;
  /** Null while the current values cannot be applied. */
  onRetry: (() => void) | null;
}

/** Stays below the header, so that it is visible at every scroll position. */
export function WriteFailureNotice({
  lightId,
  write,
  onRetry,
}: WriteFailureNoticeProps): ReactElement | null {
  const {t} = useTranslation();
  const isLinkUp = useIsLinkUp(lightId);
  if (!write.result?.errorCode) {
    return null;
  }

  const {errorCode, mismatch, writtenGroups} = write.result;
  const errorText = t(`errors.${errorCode}`);
  const lines: string[] = [
    mismatch
      ? t('settings.actualValues', {
          values: formatSettingGroup(t, mismatch.group, mismatch.actualValue),
        })
      : errorText,
  ];
  if (writtenGroups.length > 0) {
    lines.push(
      t('settings.alreadyWritten', {groups: formatGroupList(t, writtenGroups)}),
    );
  }

  return (
    <ScrollView style={styles.container}>
      <NoticeBanner
        tone="error"
        icon="alert-circle"
        title={mismatch ? errorText : t('settings.notConfirmed')}
        message={lines.join('\n')}
        action={
          isLinkUp && onRetry
            ? {label: t('common.retry'), onPress: onRetry}
            : null
        }
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '30%',
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    borderRadius: RADII.card,
  },
});
