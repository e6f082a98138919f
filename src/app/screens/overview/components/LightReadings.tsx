import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Light} from '@domain/light';
import {LIGHT_MODELS, isBatteryLow} from '@domain/models';
import {NoticeBanner} from '@lib/components/NoticeBanner';
import {StatRow} from '@lib/components/StatRow';
import {formatVoltage} from '@lib/format/units';
import {useLightValue} from '@lib/hooks/useLight';
import {useLiveTelemetry} from '@lib/hooks/useLiveTelemetry';

export function LightReadings({light}: {light: Light}): ReactElement {
  const {t} = useTranslation();
  const telemetry = useLiveTelemetry();
  const {data: info} = useLightValue(light.id, 'info');
  const battV = telemetry?.battV ?? info?.battV;
  const hasBattV = battV !== undefined;

  return (
    <>
      {hasBattV && isBatteryLow(light.model, battV) && (
        <NoticeBanner
          tone="warning"
          icon="battery-alert-variant-outline"
          title={t('overview.lowBatteryTitle')}
          message={t('overview.lowBatteryMessage', {
            minimum: formatVoltage(t, LIGHT_MODELS[light.model].minUpdateBattV),
          })}
        />
      )}
      <StatRow
        stats={[
          {
            label: t('overview.battery'),
            value: hasBattV ? formatVoltage(t, battV) : t('common.noValue'),
          },
          {
            label: t('overview.ambient'),
            value: telemetry
              ? t('units.lux', {value: Math.round(telemetry.lux)})
              : t('common.noValue'),
          },
          {label: t('overview.firmware'), value: light.firmwareVersion},
        ]}
      />
    </>
  );
}
