import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {NIGHTS, REFERENCE_NIGHT, SEASONS, type Season} from '@domain/nightAxis';
import {findOverlaps} from '@domain/scheduleValidation';
import type {Segment} from '@domain/segment';
import {createTimedProfile} from '@domain/settings';
import {ReadoutText} from '@lib/components/AppText';
import {NightGraph} from '@lib/components/NightGraph';
import {PanelChoice} from '@lib/components/PanelChoice';
import {Row} from '@lib/components/Row';
import {SurfaceCard} from '@lib/components/SurfaceCard';
import {formatInterval} from '@lib/format/settings';
import {SPACING} from '@lib/theme';

import {describeNight} from '../describeNight';

export function SchedulePreview({
  segments,
}: {
  segments: Segment[];
}): ReactElement {
  const {t} = useTranslation();
  const [season, setSeason] = useState<Season>('equinox');
  const night = NIGHTS[season];
  // An overlap is an error only on the reference night.
  const overlaps =
    night === REFERENCE_NIGHT ? findOverlaps(segments, night) : [];

  return (
    <SurfaceCard variant="panel" contentStyle={styles.content}>
      <Row gap="xs" isSpread canWrap>
        <ReadoutText color="panelCaption">
          {formatInterval({startMin: night.duskMin, endMin: night.dawnMin})}
        </ReadoutText>
        <PanelChoice
          value={season}
          onChange={setSeason}
          options={SEASONS.map(value => ({
            value,
            label: t(`schedule.season.${value}`),
          }))}
        />
      </Row>
      <NightGraph
        profile={createTimedProfile(segments)}
        night={night}
        overlaps={overlaps.flatMap(({intervals}) => intervals)}
      />
      <View style={styles.notes}>
        {describeNight(t, segments, season).map(note => (
          <ReadoutText key={note} color="onPanel">
            {note}
          </ReadoutText>
        ))}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: SPACING.md},
  notes: {marginTop: SPACING.sm, gap: SPACING.xs},
});
