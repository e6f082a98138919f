import {scaleLog} from 'd3-scale';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Path, Rect, Svg} from 'react-native-svg';

import type {DraftValues} from '@domain/drafts';
import {AppText} from '@lib/components/AppText';
import {ChartLabel} from '@lib/components/ChartLabel';
import {LargeReadout} from '@lib/components/LargeReadout';
import {Row} from '@lib/components/Row';
import {StatusChip} from '@lib/components/StatusChip';
import {SurfaceCard} from '@lib/components/SurfaceCard';
import {useLayoutWidth} from '@lib/hooks/useLayoutWidth';
import {PANEL_COLORS} from '@lib/theme';

import {THRESHOLDS_FORM} from '../thresholdsForm';

/** Slightly wider than the threshold ranges, so that neither band vanishes. */
const LUX_DOMAIN = [0.7, 600];
const HEIGHT = 54;
const BAND_Y = 16;
const BAND_HEIGHT = 12;
const BAND_GAP = 2;
const MARKER_INSET = 7;

interface LuxPanelProps {
  /** Null without a live reading. */
  lux: number | null;
  thresholds: DraftValues['ambient'];
}

export function LuxPanel({lux, thresholds}: LuxPanelProps): ReactElement {
  const {t} = useTranslation();
  const [width, onLayout] = useLayoutWidth();
  const scaleX = scaleLog(LUX_DOMAIN, [
    MARKER_INSET,
    width - MARKER_INSET,
  ]).clamp(true);
  const onX = scaleX(Number(thresholds.ambientOnLux) || 0);
  const offX = Math.max(onX, scaleX(Number(thresholds.ambientOffLux) || 0));
  const isValid = THRESHOLDS_FORM.schema.safeParse(thresholds).success;
  const bands = [
    {startX: 0, endX: onX, color: PANEL_COLORS.panelAccent},
    {
      startX: onX,
      endX: offX,
      color: isValid ? PANEL_COLORS.panelTrack : PANEL_COLORS.panelFault,
    },
    {startX: offX, endX: width, color: PANEL_COLORS.panelDaylight},
  ];

  return (
    <SurfaceCard variant="panel" accessible>
      <Row isSpread canWrap>
        <AppText color="panelCaption">{t('thresholds.caption')}</AppText>
        {lux === null ? (
          <StatusChip tone="panelNeutral" label={t('thresholds.noReading')} />
        ) : (
          <StatusChip
            tone="panelSuccess"
            icon="circle-medium"
            label={t('thresholds.live')}
          />
        )}
      </Row>
      <LargeReadout
        value={lux ?? t('common.noValue')}
        unit={t('units.luxSymbol')}
      />
      <View aria-hidden onLayout={onLayout}>
        <Svg width={width} height={HEIGHT}>
          {lux !== null && (
            <Path
              d={`M${scaleX(lux)} 11l-7-10h14z`}
              fill={PANEL_COLORS.onPanel}
            />
          )}
          {bands.map(({startX, endX, color}) => (
            <Rect
              key={color}
              x={startX + BAND_GAP / 2}
              y={BAND_Y}
              width={Math.max(0, endX - startX - BAND_GAP)}
              height={BAND_HEIGHT}
              rx={BAND_HEIGHT / 2}
              fill={color}
            />
          ))}
          <ChartLabel x={0} y={HEIGHT - 3} anchor="start">
            {t('thresholds.darkLegend')}
          </ChartLabel>
          <ChartLabel x={width} y={HEIGHT - 3} anchor="end">
            {t('thresholds.brightLegend')}
          </ChartLabel>
        </Svg>
      </View>
    </SurfaceCard>
  );
}
