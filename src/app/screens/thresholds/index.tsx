import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  MIN_THRESHOLD_GAP_LUX,
  OFF_LUX_RANGE,
  ON_LUX_RANGE,
} from '@domain/settings';
import {ApplyBar, DiscardButton} from '@lib/components/ApplyBar';
import {EditNotices} from '@lib/components/EditNotices';
import {Screen, ScreenScrollView} from '@lib/components/Screen';
import {WriteFailureNotice} from '@lib/components/WriteFailureNotice';
import {useLightName} from '@lib/hooks/useLight';
import {useLiveTelemetry} from '@lib/hooks/useLiveTelemetry';
import {useSettingForm} from '@lib/hooks/useSettingForm';

import {ScreenHeader} from '../../header';
import type {StackRouteProps} from '../../types';
import {LuxPanel} from './components/LuxPanel';
import {RestoreFactoryButton} from './components/RestoreFactoryButton';
import {ThresholdField} from './components/ThresholdField';
import {THRESHOLDS_FORM} from './thresholdsForm';

export function ThresholdsScreen({
  route,
}: StackRouteProps<'Thresholds'>): ReactElement {
  const {t} = useTranslation();
  const {lightId} = route.params;
  const lightName = useLightName(lightId);
  const telemetry = useLiveTelemetry();
  const lux = telemetry && Math.round(telemetry.lux);
  const {form, values, draft, write, applyValues} = useSettingForm(
    lightId,
    THRESHOLDS_FORM,
  );

  return (
    <Screen>
      <ScreenHeader title={t('settings.groups.ambient')} subtitle={lightName} />
      <WriteFailureNotice
        lightId={lightId}
        write={write}
        onRetry={applyValues}
      />
      <ScreenScrollView>
        <EditNotices lightId={lightId} group="ambient" draft={draft} />
        <LuxPanel lux={lux} thresholds={values} />
        <ThresholdField
          form={form}
          name="ambientOnLux"
          label={t('thresholds.onBelow')}
          description={t('thresholds.onBelowDescription')}
          range={ON_LUX_RANGE}
          lux={lux}
        />
        <ThresholdField
          form={form}
          name="ambientOffLux"
          label={t('thresholds.offAbove')}
          description={t('thresholds.offAboveDescription')}
          range={OFF_LUX_RANGE}
          lux={lux}
          ruleMessage={t('thresholds.gapError', {
            gapLux: MIN_THRESHOLD_GAP_LUX,
          })}
        />
        {draft.values !== undefined && (
          <DiscardButton draft={draft} write={write} />
        )}
      </ScreenScrollView>
      <ApplyBar lightId={lightId} write={write} onApply={applyValues}>
        <RestoreFactoryButton
          lightId={lightId}
          onRestore={ambient => {
            form.reset(THRESHOLDS_FORM.createFormValues(ambient));
            write.start({target: {ambient}, draftKind: 'ambient'});
          }}
        />
      </ApplyBar>
    </Screen>
  );
}
