import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  TONES,
  type Tone,
  useAppTheme,
} from '../theme';
import {AppIcon, type IconName} from './AppIcon';
import {AppText} from './AppText';
import {Row, RowBody} from './Row';

interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface NoticeBannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string | null;
  action?: NoticeAction | null;
}

/** A notice that stays. Screen readers announce the error and success tones. */
export function NoticeBanner({
  tone,
  icon,
  title,
  message,
  action,
}: NoticeBannerProps): ReactElement {
  const {colors} = useAppTheme();
  const {background, foreground} = TONES[tone];
  useAnnouncement(tone === 'error' || tone === 'success' ? title : null);

  return (
    <Row style={[styles.banner, {backgroundColor: colors[background]}]}>
      <Row accessible role="alert" style={styles.content}>
        <AppIcon name={icon} color={foreground} />
        <RowBody>
          <AppText variant="titleSmall" color={foreground}>
            {title}
          </AppText>
          {message ? <AppText color={foreground}>{message}</AppText> : null}
        </RowBody>
      </Row>
      {action && (
        <TouchableRipple
          role="button"
          borderless
          onPress={() => action.onPress()}
          style={styles.action}>
          <AppText variant="titleSmall" color={foreground}>
            {action.label}
          </AppText>
        </TouchableRipple>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The action wraps below the text when less than flexBasis would remain.
  banner: {
    borderRadius: RADII.card,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 0,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190,
    paddingLeft: SPACING.lg,
    padding: SPACING.md,
  },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
  },
});
