import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import {useReorderableDrag} from 'react-native-reorderable-list';

import type {Anchor, Segment} from '@domain/segment';
import {AppIcon, type IconName} from '@lib/components/AppIcon';
import {AppText, ReadoutText} from '@lib/components/AppText';
import {FieldError} from '@lib/components/FieldError';
import {IconTile} from '@lib/components/IconTile';
import {Row, RowBody} from '@lib/components/Row';
import {SurfaceCard} from '@lib/components/SurfaceCard';
import {formatSegmentPeriod, formatSegmentStart} from '@lib/format/settings';
import {joinDetails} from '@lib/format/text';
import {MIN_TOUCH_SIZE, SPACING} from '@lib/theme';

/** A drag that starts after the finger has lifted would never be released. */
const DRAG_DELAY_MS = 80;

const ANCHOR_ICONS: Record<Anchor, IconName> = {
  dusk: 'weather-sunset-down',
  clock: 'clock-outline',
  dawn: 'weather-sunset-up',
};

interface SegmentCardProps {
  segment: Segment;
  errors: string[];
  onPress: () => void;
}

export function SegmentCard({
  segment,
  errors,
  onPress,
}: SegmentCardProps): ReactElement {
  const {t} = useTranslation();
  const startDrag = useReorderableDrag();
  const hasError = errors.length > 0;

  return (
    <SurfaceCard
      onPress={onPress}
      accessibilityHint={t('schedule.editHint')}
      highlight={hasError ? 'error' : null}
      style={styles.card}>
      <Row>
        <IconTile
          icon={ANCHOR_ICONS[segment.anchor]}
          tone={hasError ? 'error' : 'info'}
        />
        <RowBody>
          <AppText variant="titleMedium">
            {joinDetails(
              String(segment.index + 1),
              formatSegmentStart(t, segment),
            )}
          </AppText>
          <ReadoutText color="onSurfaceVariant">
            {formatSegmentPeriod(t, segment)}
          </ReadoutText>
        </RowBody>
        <AppText variant="readoutMedium">
          {t('units.percent', {value: segment.brightnessPct})}
        </AppText>
        {/* Screen readers reorder with the buttons in the segment form. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          onLongPress={startDrag}
          delayLongPress={DRAG_DELAY_MS}
          style={styles.dragHandle}>
          <AppIcon name="drag-vertical" color="outline" />
        </Pressable>
      </Row>
      {errors.map(message => (
        <FieldError key={message} message={message} />
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: SPACING.md},
  dragHandle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginHorizontal: -SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
