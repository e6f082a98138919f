import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import type {ProfileSettings} from '@domain/settings';

import {AppIcon} from './AppIcon';
import {AppText} from './AppText';
import {MiniNightGraph} from './MiniNightGraph';
import {Row, RowBody} from './Row';
import {SurfaceCard} from './SurfaceCard';

interface ProfileChoiceCardProps {
  profile: ProfileSettings;
  title: string;
  detail: string;
  isSelected: boolean;
  onSelect: () => void;
  /** Shown beside `detail`. */
  children?: ReactNode;
}

/** A radio option with the profile's night graph. */
export function ProfileChoiceCard({
  profile,
  title,
  detail,
  isSelected,
  onSelect,
  children,
}: ProfileChoiceCardProps): ReactElement {
  return (
    <SurfaceCard
      role="radio"
      aria-checked={isSelected}
      highlight={isSelected ? 'selected' : null}
      onPress={onSelect}
      contentStyle={styles.content}>
      <Row>
        <MiniNightGraph profile={profile} />
        <RowBody>
          <AppText variant="titleMedium">{title}</AppText>
          <Row gap="sm" canWrap>
            <AppText color="onSurfaceVariant">{detail}</AppText>
            {children}
          </Row>
        </RowBody>
        <AppIcon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'outline'}
        />
      </Row>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  content: {paddingVertical: 9, paddingLeft: 9},
});
