import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PERCENT_RANGE} from '@domain/segment';
import {AppText} from '@lib/components/AppText';
import {ApplyBar, DiscardButton} from '@lib/components/ApplyBar';
import {EditNotices} from '@lib/components/EditNotices';
import {NumberField} from '@lib/components/NumberField';
import {Screen, ScreenScrollView} from '@lib/components/Screen';
import {WriteFailureNotice} from '@lib/components/WriteFailureNotice';
import {useLightName} from '@lib/hooks/useLight';
import {useSettingForm} from '@lib/hooks/useSettingForm';

import {ScreenHeader} from '../../header';
import type {StackRouteProps} from '../../types';
import {HoldTimeField} from './components/HoldTimeField';
import {MotionPreview} from './components/MotionPreview';
import {MotionSwitch} from './components/MotionSwitch';
import {MOTION_FORM} from './motionForm';

const IDLE_PCT_STEP = 5;

export function MotionScreen({route}: StackRouteProps<'Motion'>): ReactElement {
  const {t} = useTranslation();
  const {lightId} = route.params;
  const lightName = useLightName(lightId);
  const {form, values, draft, write, applyValues} = useSettingForm(
    lightId,
    MOTION_FORM,
  );

  return (
    <Screen>
      <ScreenHeader title={t('settings.groups.motion')} subtitle={lightName} />
      <WriteFailureNotice
        lightId={lightId}
        write={write}
        onRetry={applyValues}
      />
      <ScreenScrollView>
        <EditNotices lightId={lightId} group="motion" draft={draft} />
        <MotionPreview values={values} />
        <MotionSwitch
          isOn={values.motionEnabled}
          onChange={isOn => form.setValue('motionEnabled', isOn)}
        />
        <HoldTimeField
          holdSec={values.motionHoldSec}
          isDisabled={!values.motionEnabled}
          onChange={holdSec => form.setValue('motionHoldSec', holdSec)}
        />
        <NumberField
          control={form.control}
          name="motionIdlePct"
          label={t('motion.idleBrightness')}
          description={t('motion.idleBrightnessDescription')}
          unit={t('units.percentSymbol')}
          range={PERCENT_RANGE}
          step={IDLE_PCT_STEP}
          isDisabled={!values.motionEnabled}>
          <AppText color="onSurfaceVariant">
            {t('motion.idleLimitNote')}
          </AppText>
        </NumberField>
      </ScreenScrollView>
      <ApplyBar lightId={lightId} write={write} onApply={applyValues}>
        <DiscardButton draft={draft} write={write} />
      </ApplyBar>
    </Screen>
  );
}
