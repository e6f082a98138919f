import {type ReactElement, memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {formatModelName} from '@domain/models';
import {AppDialog} from '@lib/components/AppDialog';
import {AppText} from '@lib/components/AppText';
import {IconTile} from '@lib/components/IconTile';
import {ModelGlyph} from '@lib/components/ModelGlyph';
import {Row, RowBody} from '@lib/components/Row';
import {useAnnouncement} from '@lib/hooks/useAnnouncement';
import {useAppStore} from '@lib/hooks/useAppStore';
import {SPACING} from '@lib/theme';
import type {SetupRow} from '@store/setup/setupRun';

import {describeRow} from '../describeRow';
import {SetupRowActions} from './SetupRowActions';

/** Three lines of text. A result never resizes a row, so no row below it moves. */
const ROW_HEIGHT = 74;

/** Below this width, relative to the text size, the buttons displace the icon. */
const MIN_WIDTH_FOR_ICON = 350;

const STATUS_TILES = {
  queued: {icon: 'timer-sand', tone: 'neutral'},
  active: {icon: 'progress-upload', tone: 'info'},
  verified: {icon: 'check', tone: 'success'},
  failed: {icon: 'alert-circle-outline', tone: 'error'},
} as const;

interface SetupLightRowProps {
  row: SetupRow;
  serialTail: string;
  isNearest: boolean;
  isRunning: boolean;
  /** Shows the whole text, since rows no longer change. */
  isSummary: boolean;
}

export const SetupLightRow = memo(function SetupLightRow({
  row,
  serialTail,
  isNearest,
  isRunning,
  isSummary,
}: SetupLightRowProps): ReactElement {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const nickname = useAppStore(state => state.savedLights[row.id]?.nickname);
  const step = useAppStore(({setupActivity}) =>
    setupActivity?.lightId === row.id ? setupActivity.step : null,
  );
  const rssi = useAppStore(
    ({nearbyLights}) =>
      nearbyLights.find(({id, isInRange}) => id === row.id && isInRange)?.rssi,
  );
  const queueSetupLight = useAppStore(state => state.queueSetupLight);
  const [isShowingFailure, setIsShowingFailure] = useState(false);
  const name = nickname || `${formatModelName(row.model)} ${serialTail}`;
  const isFailed = row.status === 'failed';
  const numberOfLines = isSummary ? undefined : 1;
  const lines = step
    ? [t(`setup.step.${step}`)]
    : describeRow(t, row, {
        isRunning,
        isNearest,
        isInRange: rssi !== undefined,
      });
  useAnnouncement(isRunning && isFailed ? [name, ...lines].join('. ') : null);

  const icon =
    row.status === 'available' ? (
      <ModelGlyph model={row.model} />
    ) : (
      <IconTile {...STATUS_TILES[step ? 'active' : row.status]} />
    );
  const text = (
    <View>
      <AppText
        variant="titleMedium"
        numberOfLines={numberOfLines}
        ellipsizeMode="middle">
        {name}
      </AppText>
      {lines.map(line => (
        <AppText
          key={line}
          color={isFailed ? 'error' : 'onSurfaceVariant'}
          numberOfLines={numberOfLines}>
          {line}
        </AppText>
      ))}
    </View>
  );

  return (
    <Row style={[styles.row, {minHeight: ROW_HEIGHT * fontScale}]}>
      {(isSummary || width / fontScale >= MIN_WIDTH_FOR_ICON) && icon}
      <RowBody style={styles.text}>
        {isFailed && !isSummary ? (
          <TouchableRipple
            role="button"
            onPress={() => setIsShowingFailure(true)}>
            {text}
          </TouchableRipple>
        ) : (
          text
        )}
      </RowBody>
      {isRunning && <SetupRowActions row={row} name={name} rssi={rssi} />}
      {isShowingFailure && (
        <AppDialog
          title={name}
          message={lines.join('\n')}
          confirmLabel={t('common.retry')}
          onCancel={() => setIsShowingFailure(false)}
          onConfirm={() => {
            setIsShowingFailure(false);
            queueSetupLight(row.id);
          }}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.md, paddingVertical: 6},
  text: {marginRight: -SPACING.sm},
});
