import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Progress} from '@api/types';

import {SPACING} from '../theme';
import {AppText, ReadoutText} from './AppText';
import {LargeReadout} from './LargeReadout';
import {ProgressBar, getPercent} from './ProgressBar';
import {Row} from './Row';
import {SurfaceCard} from './SurfaceCard';

interface ProgressPanelProps {
  title: string;
  progress: Progress;
  /** Shown side by side below the bar. */
  details: string[];
  /** Shown beside the percentage. */
  children: ReactNode;
}

export function ProgressPanel({
  title,
  progress,
  details,
  children,
}: ProgressPanelProps): ReactElement {
  const {t} = useTranslation();
  const percent = getPercent(progress);
  return (
    <SurfaceCard variant="panel">
      <AppText color="panelCaption">{title}</AppText>
      <Row isSpread canWrap style={styles.readout}>
        <LargeReadout value={percent} unit={t('units.percentSymbol')} />
        {children}
      </Row>
      <ProgressBar label={title} percent={percent} isOnPanel />
      <Row isSpread canWrap style={styles.details}>
        {details.map((detail, index) => (
          <ReadoutText key={index} color="panelCaption">
            {detail}
          </ReadoutText>
        ))}
      </Row>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  readout: {marginBottom: SPACING.sm},
  details: {marginTop: SPACING.md},
});
